package hedge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/calendar"
	"porteira/server/internal/job"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/marketdata"
)

// SettlementAccount is the bank's side of every result.
const SettlementAccount ledger.InternalAccount = "hedge_settlement"

const (
	isMaturedSQL = "status = 'accepted' AND maturity <= ?"
	hasFixingSQL = "EXISTS (SELECT FROM reference_prices WHERE symbol = underlying AND date = fixing_date)"
)

// SettleDueContracts settles each matured contract whose fixing is stored.
func (s *Service) SettleDueContracts(ctx context.Context) error {
	today := calendar.GetDate(s.Clock.Now())
	var contractIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Request{}).Where(isMaturedSQL, today).Where(hasFixingSQL).
		Order("maturity, id").Pluck("id", &contractIDs).Error
	if err != nil {
		return fmt.Errorf("list due hedge contracts date=%s: %w", today, err)
	}
	return job.ProcessRows(ctx, s.DB, contractIDs, settleContract)
}

func settleContract(tx *gorm.DB, contractID uuid.UUID) error {
	contract, err := lockRequest(tx, contractID)
	if err != nil || contract.Status != api.HedgeStatusAccepted {
		return err
	}
	fixing, err := marketdata.GetPrice(tx, contract.Underlying, contract.FixingDate)
	if err != nil {
		return err
	}
	resultCents := contract.calculateResultCents(fixing)
	transaction, receivableCents, err := postResult(tx, contract, resultCents)
	if err != nil {
		return err
	}

	columns := map[string]any{"status": api.HedgeStatusSettled, "fixing": fixing, "receivable_cents": receivableCents, "closed_at": tx.NowFunc()}
	if transaction != nil {
		columns["transaction_id"] = transaction.ID
	}
	if contract, err = updateRequest(tx, contractID, columns); err != nil {
		return err
	}
	return notifySettlement(tx, contract, resultCents)
}

// postResult returns a nil transaction when no money moved: the result or the balance to debit was zero.
func postResult(tx *gorm.DB, contract Request, resultCents int64) (transaction *ledger.Transaction, receivableCents int64, err error) {
	movement := ledger.Movement{
		AccountID:    contract.AccountID,
		Kind:         api.TransactionKindHedge,
		AmountCents:  resultCents,
		Counterparty: ledger.Party{Name: ledger.InstitutionName, Institution: ledger.InstitutionName},
		Label:        contract.buildMessage("transaction.hedge_settlement"),
		Details:      api.TransactionDetails{Link: contract.GetLink()},
	}
	switch {
	case resultCents > 0:
		credit, err := ledger.PostMovement(tx, movement, SettlementAccount)
		return &credit, 0, err
	case resultCents < 0:
		charge, err := ledger.ChargeDebt(tx, movement, SettlementAccount)
		return charge.Transaction, charge.ReceivableCents, err
	default:
		return nil, 0, nil
	}
}

func notifySettlement(tx *gorm.DB, contract Request, resultCents int64) error {
	switch {
	case contract.ReceivableCents > 0:
		return notifyCustomer(tx, contract, "notification.hedge_receivable", locale.NewAmountParam("amount", contract.ReceivableCents))
	case resultCents < 0:
		return notifyCustomer(tx, contract, "notification.hedge_debited", locale.NewAmountParam("amount", -resultCents))
	case resultCents > 0:
		return notifyCustomer(tx, contract, "notification.hedge_credited", locale.NewAmountParam("amount", resultCents))
	default:
		return notifyCustomer(tx, contract, "notification.hedge_zero_result")
	}
}
