package devroutes

import (
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/investment"
)

func (r Routes) registerInvestmentRoutes(group *gin.RouterGroup) {
	group.POST("/investment-buys", handleJSON(r.placeInvestmentBuy))
}

type investmentBuy struct {
	CustomerID  uuid.UUID `json:"customerId" binding:"required"`
	ProductCode string    `json:"productCode" binding:"required"`
	AmountCents int64     `json:"amountCents" binding:"required"`
}

func (r Routes) placeInvestmentBuy(c *gin.Context, buy investmentBuy) (any, error) {
	var order investment.Order
	err := r.App.DB.WithContext(c.Request.Context()).Transaction(func(tx *gorm.DB) (err error) {
		var product investment.Product
		if err := tx.Where("code = ?", buy.ProductCode).Take(&product).Error; err != nil {
			return fmt.Errorf("get product code=%s: %w", buy.ProductCode, err)
		}
		request := api.OrderRequest{ProductID: product.ID, Side: api.OrderSideBuy, AmountCents: buy.AmountCents, RiskAcknowledged: true}
		order, err = investment.PlaceOrder(tx, buy.CustomerID, request)
		return err
	})
	return gin.H{"orderId": order.ID, "positionId": order.PositionID}, err
}
