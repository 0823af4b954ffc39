package fakestaff

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/job"
	"porteira/server/internal/support"
)

const (
	firstSupportReply = "Olá! Aqui é a Helena, da assessoria. Já li a conversa. Pode me contar mais detalhes?"
	lastSupportReply  = "Obrigada, anotei tudo. Vou encerrar por aqui; se precisar, é só chamar de novo."
)

// replyToConversations greets a waiting customer, and closes after their next message so that the
// bot answers again.
func (f FakeStaff) replyToConversations(ctx context.Context) error {
	db := f.App.DB.WithContext(ctx)
	return errors.Join(
		f.processConversations(ctx, support.SelectOpen(db).Where("agent_id IS NULL"), f.sendFirstSupportReply),
		f.processConversations(ctx, support.SelectOpen(db).Where("agent_id = ?", f.Team.Advisor.ID), f.sendLastSupportReply),
	)
}

func (f FakeStaff) processConversations(ctx context.Context, query *gorm.DB, sendReply func(*gorm.DB, uuid.UUID) error) error {
	start, end := f.GetDuePeriod()
	var customerIDs []uuid.UUID
	if err := query.Where("waiting_since BETWEEN ? AND ?", start, end).Pluck("customer_id", &customerIDs).Error; err != nil {
		return err
	}
	return job.ProcessRows(ctx, f.App.DB, customerIDs, sendReply)
}

func (f FakeStaff) sendFirstSupportReply(tx *gorm.DB, customerID uuid.UUID) error {
	return support.SendReply(tx, customerID, f.Team.Advisor, firstSupportReply)
}

func (f FakeStaff) sendLastSupportReply(tx *gorm.DB, customerID uuid.UUID) error {
	if err := support.SendReply(tx, customerID, f.Team.Advisor, lastSupportReply); err != nil {
		return err
	}
	return support.CloseConversation(tx, customerID, f.Team.Advisor)
}
