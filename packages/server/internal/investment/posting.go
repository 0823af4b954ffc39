package investment

import (
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
)

const (
	// CustodyAccount holds what customers paid for open buys, held lots and sales not yet settled.
	CustodyAccount ledger.InternalAccount = "investment_custody"
	// ReturnsAccount is the issuers' and the market's side of realized gains and losses.
	ReturnsAccount ledger.InternalAccount = "investment_returns"
)

func newMovement(position Position, order Order, amountCents int64, labelID string) ledger.Movement {
	return ledger.Movement{
		AccountID:    position.AccountID,
		Kind:         api.TransactionKindInvestment,
		AmountCents:  amountCents,
		Counterparty: ledger.Party{Name: order.Product.Name, Institution: ledger.InstitutionName},
		Label:        locale.NewMessage(labelID),
		Details:      api.TransactionDetails{Link: order.getLink(), TaxCents: order.getTaxCents()},
	}
}

func debitBuy(tx *gorm.DB, position Position, order *Order) error {
	debit, err := ledger.PostMovement(tx, newMovement(position, *order, -order.AmountCents, "transaction.investment_buy"), CustodyAccount)
	order.TransactionID = &debit.ID
	return err
}

func refundRemainder(tx *gorm.DB, position Position, order Order) error {
	_, err := ledger.PostMovement(tx, newMovement(position, order, order.RefundCents, "transaction.investment_remainder"), CustodyAccount)
	return err
}

func reverseBuy(tx *gorm.DB, order Order, labelID string) error {
	debit, err := ledger.LockTransaction(tx, *order.TransactionID)
	if err != nil {
		return err
	}
	_, err = ledger.ReverseTransaction(tx, &debit, locale.NewMessage(labelID))
	return err
}

func creditProceeds(tx *gorm.DB, position Position, order *Order) error {
	entry := ledger.Entry{InternalPostings: []ledger.InternalPosting{
		{Account: CustodyAccount, AmountCents: -order.CostCents},
		{Account: ReturnsAccount, AmountCents: order.CostCents - order.AmountCents},
		{Account: ledger.TaxWithheld, AmountCents: order.getTaxCents()},
	}}
	// A sale worth less than half a cent pays nothing, and the ledger has no zero postings.
	if order.getNetCents() > 0 {
		entry.Movements = []ledger.Movement{newMovement(position, *order, order.getNetCents(), "transaction.investment_sale")}
	}
	credits, err := ledger.PostEntry(tx, entry)
	if len(credits) > 0 {
		order.TransactionID = &credits[0].ID
	}
	return err
}
