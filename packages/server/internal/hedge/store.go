package hedge

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/database"
	"porteira/server/internal/locale"
	"porteira/server/internal/notification"
)

// selectRequests starts a query of requests with their current quotes. One statement reads both,
// so a status always agrees with its quote. The subquery leaves the request's columns unambiguous.
func selectRequests(db *gorm.DB) *gorm.DB {
	withQuotes := db.Model(&Request{}).Joins("Quote", db.Where("withdrawn_at IS NULL"))
	return db.Table("(?) AS hedge_requests", withQuotes)
}

func selectCustomerRequests(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return selectRequests(db).Where("customer_id = ?", customerID)
}

func findRequests(query *gorm.DB) ([]Request, error) {
	var requests []Request
	if err := query.Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("list hedge requests: %w", err)
	}
	return requests, nil
}

func takeRequest(query *gorm.DB, requestID uuid.UUID) (Request, error) {
	var request Request
	if err := query.Where("id = ?", requestID).Take(&request).Error; err != nil {
		return Request{}, fmt.Errorf("get hedge request id=%s: %w", requestID, err)
	}
	return request, nil
}

// GetRequest returns a request of any customer.
func GetRequest(db *gorm.DB, requestID uuid.UUID) (Request, error) {
	return takeRequest(selectRequests(db), requestID)
}

// lockRequest serializes every change to a request and its quotes. It reads after the locking
// statement, whose snapshot would miss a quote committed during the wait.
func lockRequest(tx *gorm.DB, requestID uuid.UUID) (Request, error) {
	if _, err := takeRequest(database.LockRows(tx).Select("id"), requestID); err != nil {
		return Request{}, err
	}
	return GetRequest(tx, requestID)
}

// lockCustomerRequest is lockRequest for the customer's own requests.
func lockCustomerRequest(tx *gorm.DB, customerID, requestID uuid.UUID) (Request, error) {
	if _, err := takeRequest(database.LockRows(tx).Select("id").Where("customer_id = ?", customerID), requestID); err != nil {
		return Request{}, err
	}
	return GetRequest(tx, requestID)
}

// updateRequest changes the columns of a locked request and returns its new state.
func updateRequest(tx *gorm.DB, requestID uuid.UUID, columns map[string]any) (Request, error) {
	if err := tx.Model(&Request{}).Where("id = ?", requestID).Updates(columns).Error; err != nil {
		return Request{}, fmt.Errorf("update hedge request id=%s status=%s: %w", requestID, columns["status"], err)
	}
	return GetRequest(tx, requestID)
}

func withdrawCurrentQuote(tx *gorm.DB, requestID uuid.UUID) error {
	err := tx.Model(&Quote{}).Where("hedge_request_id = ? AND withdrawn_at IS NULL", requestID).Update("withdrawn_at", tx.NowFunc()).Error
	if err != nil {
		return fmt.Errorf("withdraw quote hedgeRequestID=%s: %w", requestID, err)
	}
	return nil
}

func notifyCustomer(tx *gorm.DB, request Request, messageID string, params ...locale.Param) error {
	return notification.CreateNotifications(tx, notification.Notification{
		CustomerID: request.CustomerID,
		Category:   api.NotificationCategoryHedge,
		Message:    request.buildMessage(messageID, params...),
		Link:       request.GetLink(),
	})
}
