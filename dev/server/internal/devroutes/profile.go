package devroutes

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/profile"
)

func (r Routes) registerProfileRoutes(group *gin.RouterGroup) {
	group.POST("/devices", handleJSON(r.createSignedInDevice))
	group.POST("/phone-changes", handleJSON(r.createPhoneChange))
}

type signedInDeviceOptions struct {
	CustomerID uuid.UUID `json:"customerId" binding:"required"`
	Name       string    `json:"name" binding:"required"`
}

// createSignedInDevice gives a customer a passkey and a session, both with the device's name.
func (r Routes) createSignedInDevice(c *gin.Context, options signedInDeviceOptions) (any, error) {
	return gin.H{}, r.App.DB.WithContext(c.Request.Context()).Transaction(func(tx *gorm.DB) error {
		passkey, err := fixture.AddPasskey(tx, options.CustomerID, options.Name)
		if err != nil {
			return err
		}
		_, err = r.App.Auth.CreateSession(tx, passkey, options.Name)
		return err
	})
}

type phoneChangeOptions struct {
	AccountID uuid.UUID `json:"accountId" binding:"required"`
	Phone     string    `json:"phone" binding:"required"`
}

func (r Routes) createPhoneChange(c *gin.Context, options phoneChangeOptions) (any, error) {
	return gin.H{}, r.App.DB.WithContext(c.Request.Context()).Transaction(func(tx *gorm.DB) error {
		return profile.RequestPhoneChange(tx, options.AccountID, options.Phone)
	})
}
