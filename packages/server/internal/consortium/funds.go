package consortium

import (
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
)

// GetCommonFund returns the account from which credit letters and refunds are paid.
func (g Group) GetCommonFund() ledger.InternalAccount {
	return ledger.InternalAccount("consortium_common:" + g.ID.String())
}

// GetReserveFund returns the account that holds the reserve share and the late charges.
func (g Group) GetReserveFund() ledger.InternalAccount {
	return ledger.InternalAccount("consortium_reserve:" + g.ID.String())
}

// newEntry balances a member's debit or refund against the group's funds and the bank's fees.
func (g Group) newEntry(movement ledger.Movement, split api.ConsortiumPaymentSplit) ledger.Entry {
	sign := int64(1)
	if movement.AmountCents > 0 {
		sign = -1
	}
	return ledger.Entry{Movements: []ledger.Movement{movement}, InternalPostings: []ledger.InternalPosting{
		{Account: g.GetCommonFund(), AmountCents: sign * split.CommonFundCents},
		{Account: ledger.Fees, AmountCents: sign * split.AdminFeeCents},
		{Account: g.GetReserveFund(), AmountCents: sign * split.ReserveFundCents},
	}}
}

// Funds are a group's balances. The spendable parts leave out what new members can still take
// back in full, so that such a refund never makes a fund negative.
type Funds struct {
	CommonCents           int64
	ReserveCents          int64
	SpendableCommonCents  int64
	SpendableReserveCents int64
}

// GetFunds reads a group's balances. Lock the group before spending them.
func GetFunds(db *gorm.DB, group Group) (funds Funds, err error) {
	if funds.CommonCents, err = ledger.GetInternalBalanceCents(db, group.GetCommonFund()); err != nil {
		return Funds{}, err
	}
	if funds.ReserveCents, err = ledger.GetInternalBalanceCents(db, group.GetReserveFund()); err != nil {
		return Funds{}, err
	}
	var refundableQuotas []Quota
	err = db.Where("group_id = ? AND created_at >= ? AND status = 'active' AND NOT is_full_refund_forfeited", group.ID, getFullRefundStart(getToday(db))).
		Find(&refundableQuotas).Error
	if err != nil {
		return Funds{}, fmt.Errorf("list refundable quotas groupID=%s: %w", group.ID, err)
	}
	funds.SpendableCommonCents, funds.SpendableReserveCents = funds.CommonCents, funds.ReserveCents
	for _, quota := range refundableQuotas {
		quota.Group = group
		split := quota.splitFullRefund()
		funds.SpendableCommonCents -= split.CommonFundCents
		funds.SpendableReserveCents -= split.ReserveFundCents
	}
	return funds, nil
}

func canCommonFundPay(tx *gorm.DB, group Group, amountCents int64) (bool, error) {
	funds, err := GetFunds(tx, group)
	return funds.SpendableCommonCents >= amountCents, err
}

// SumUnpaidLetters returns what the common fund still has to pay for the letters it has awarded.
func SumUnpaidLetters(db *gorm.DB, group Group) (int64, error) {
	var unpaidCents int64
	err := db.Raw(`
		SELECT (
			(SELECT coalesce(sum(letter_available_cents), 0) FROM quotas WHERE group_id = @groupID) +
			(SELECT coalesce(sum(invoice_cents), 0) FROM disbursements JOIN quotas ON quotas.id = quota_id
				WHERE group_id = @groupID AND disbursements.status IN ('requested', 'approved'))
		)::bigint`, map[string]any{"groupID": group.ID}).Find(&unpaidCents).Error
	if err != nil {
		return 0, fmt.Errorf("sum unpaid letters groupID=%s: %w", group.ID, err)
	}
	return unpaidCents + group.OwedFeeCents + group.OwedReserveCents, nil
}

// payFromLetter lowers a quota's debt with money that the common fund would have paid out. The
// common share stays where it is, and the fund owes the other two. The caller stores the quota.
func payFromLetter(tx *gorm.DB, quota *Quota, amountCents int64) error {
	split := quota.Group.splitPayment(quota.getPaidCents(), amountCents)
	quota.DebtCents -= amountCents
	quota.Group.OwedFeeCents += split.AdminFeeCents
	quota.Group.OwedReserveCents += split.ReserveFundCents
	if err := payOwedShares(tx, &quota.Group); err != nil {
		return err
	}
	return updateGroup(tx, &quota.Group)
}

// payOwedShares passes on the fee and reserve that the common fund owes, if it covers them. A bid
// wins whatever the fund holds, so in a young group they wait for a later draw. The caller stores the group.
func payOwedShares(tx *gorm.DB, group *Group) error {
	owedCents := group.OwedFeeCents + group.OwedReserveCents
	if owedCents == 0 {
		return nil
	}
	if canPay, err := canCommonFundPay(tx, *group, owedCents); err != nil || !canPay {
		return err
	}
	_, err := ledger.PostEntry(tx, ledger.Entry{InternalPostings: []ledger.InternalPosting{
		{Account: group.GetCommonFund(), AmountCents: -owedCents},
		{Account: ledger.Fees, AmountCents: group.OwedFeeCents},
		{Account: group.GetReserveFund(), AmountCents: group.OwedReserveCents},
	}})
	group.OwedFeeCents, group.OwedReserveCents = 0, 0
	return err
}

func creditCommonFund(tx *gorm.DB, group Group, source ledger.InternalAccount, amountCents int64) error {
	_, err := ledger.PostEntry(tx, ledger.Entry{InternalPostings: []ledger.InternalPosting{
		{Account: source, AmountCents: -amountCents},
		{Account: group.GetCommonFund(), AmountCents: amountCents},
	}})
	return err
}
