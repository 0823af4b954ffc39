package seed

import (
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/consortium"
	"porteira/server/internal/ledger"
)

var (
	machineryDealer = newCompany("Máquinas Rio Claro", "91MRC528", "")
	cattleBreeder   = newCompany("Agropecuária Santa Brígida", "92ASB639", "")
)

// addQuota makes member join group on its opening day. Only later events may read the result.
func (t *timeline) addQuota(group *seededGroup, member *fixture.Customer, isAutoDebitEnabled bool) *consortium.Quota {
	var quota consortium.Quota
	t.addTransaction(t.getGroupDate(group, 0, groupOpeningDay).ToInstant(10, 12), func(tx *gorm.DB) (err error) {
		quota, err = joinGroup(tx, group, member, isAutoDebitEnabled)
		return err
	})
	return &quota
}

// addAwardedQuota wins the group's last draw, and pays a dealer with part of the letter.
func (t *timeline) addAwardedQuota(group *seededGroup, member *fixture.Customer) {
	quota, lastDrawIndex := t.addQuota(group, member, true), len(group.bidPcts)-1
	t.addTransaction(t.getGroupDate(group, lastDrawIndex, groupBidDay).ToInstant(15, 20), func(tx *gorm.DB) error {
		return fixture.PlaceEmbeddedBid(tx, *quota, 25)
	})
	t.addTransaction(t.getGroupDate(group, lastDrawIndex, groupDrawDay+1).ToInstant(14, 30), func(tx *gorm.DB) error {
		if err := fixture.AdvanceToGroup(tx, group.id, 240_000_00, t.team.Operator.ID, t.team.SecondOperator.ID); err != nil {
			return err
		}
		disbursement, err := requestDisbursement(tx, *quota, api.SellerKindDealer, machineryDealer, "18274", 186_000_00)
		if err != nil {
			return err
		}
		return consortium.ApproveDisbursement(tx, disbursement.ID)
	})
}

// addOverdueQuota pays every instalment before the latest one that is overdue today.
func (t *timeline) addOverdueQuota(group *seededGroup, member *fixture.Customer) {
	quota := t.addQuota(group, member, false)
	for number := 2; calendar.CountDaysLate(t.getGroupDate(group, number, groupDueDay), t.today) > 0; number++ {
		t.addTransaction(t.getGroupDate(group, number-1, groupDueDay).ToInstant(9, 25), func(tx *gorm.DB) error {
			_, err := consortium.PayInstalment(tx, quota.CustomerID, quota.ID, api.InstalmentPaymentRequest{Number: number, TotalCents: quota.Group.GetInstalmentCents()})
			return err
		})
	}
}

// addConsortiumQueueItems leaves a disbursement, and the advance that would pay it, waiting for review.
func (t *timeline) addConsortiumQueueItems(group *seededGroup) {
	const invoiceCents = 64_800_00
	t.addTransaction(t.getPastTime(1, 15, 40), func(tx *gorm.DB) error {
		if _, err := requestDisbursement(tx, group.quotas[0], api.SellerKindOther, cattleBreeder, "5310", invoiceCents); err != nil {
			return err
		}
		_, err := consortium.RequestAdvance(tx, consortium.Advance{
			GroupID: group.id, Source: consortium.AdvanceSourceBank, AmountCents: invoiceCents, Reason: "Nota 5310, da cota 1", RequesterID: t.team.SecondOperator.ID,
		})
		return err
	})
}

func requestDisbursement(tx *gorm.DB, quota consortium.Quota, kind api.SellerKind, seller ledger.Party, invoiceNumber string, invoiceCents int64) (consortium.Disbursement, error) {
	return consortium.RequestDisbursement(tx, quota.CustomerID, api.DisbursementRequest{
		QuotaID: quota.ID, SellerKind: kind, Seller: seller.Name, TaxID: seller.TaxID, PixKey: seller.TaxID, InvoiceNumber: invoiceNumber, InvoiceCents: invoiceCents,
	})
}
