package consortium_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/clearing"
	"porteira/server/internal/consortium"
	"porteira/server/internal/ledger"
	"porteira/server/internal/partner"
)

func TestDisbursementNeedsAnAwardedQuota(t *testing.T) {
	assert.Equal(t, "quota_not_awarded", newTestGroup(t).addMember().sendDisbursement(1_00).ErrorCode)
}

func TestDisbursementNeedsNoOverdueInstalment(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.SetTime("2027-02-16 10:00")

	assert.Equal(t, "instalment_overdue", member.sendDisbursement(1_00).ErrorCode)
}

func TestDisbursementsTogetherCannotExceedTheLetter(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	member.requestDisbursement(42_000_00)

	response := member.sendDisbursement(28_000_01)

	assert.Equal(t, "Your letter has R$28,000.00 available.", response.ErrorFields["invoiceCents"])
}

func TestDisbursementWaitsForTheEndOfTheRecoveryLimit(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	require.NoError(t, group.DB.Exec("UPDATE accounts SET recovered_at = ?", group.Clock.Now()).Error)

	assert.Equal(t, "disbursement_after_recovery", member.sendDisbursement(400_00).ErrorCode)
}

func TestInvalidSellerIsReportedUnderItsField(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	association, err := fixture.CreatePartner(group.DB, partner.Partner{Kind: api.PartnerKindAssociation})
	require.NoError(t, err)
	cases := []struct {
		changes       apitest.Object
		expectedField string
	}{
		{apitest.Object{"taxId": member.TaxID}, "taxId"},
		{apitest.Object{"pixKey": member.TaxID}, "pixKey"},
		{apitest.Object{"seller": " \u200b"}, "seller"},
		{apitest.Object{"invoiceNumber": " "}, "invoiceNumber"},
		{apitest.Object{"pixKey": ""}, "bankCode"},
		{apitest.Object{"sellerKind": "partner"}, "partnerId"},
		{apitest.Object{"sellerKind": "partner", "partnerId": association.ID}, "partnerId"},
	}
	for _, testCase := range cases {
		request := member.buildDisbursement(1_000_00)
		maps.Copy(request, testCase.changes)

		assert.Contains(t, member.PostConfirmed("/disbursements", request).ErrorFields, testCase.expectedField)
	}
}

func TestDisbursementPreviewNormalizesABankAccount(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	request := member.buildDisbursement(42_000_00)
	maps.Copy(request, apitest.Object{"pixKey": "", "bankCode": "1", "branch": "123", "accountNumber": "45.678-9"})

	preview := apitest.DecodeBody[api.DisbursementPreview](member.Post("/disbursements/preview", request))

	assert.Equal(t, api.DisbursementPreview{
		Seller: "Fazenda Santa Luzia", SellerTaxID: "12.345.678/0001-95", BankCode: "001", Branch: "0123", AccountNumber: "45678-9", AvailableAfterCents: 28_000_00,
	}, preview)
}

func TestPartnerWhoseKeyBelongsToSomeoneElseIsNotPaid(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	auctionHouse, err := fixture.CreatePartner(group.DB, partner.Partner{})
	require.NoError(t, err)
	require.NoError(t, group.DB.Model(&auctionHouse).Update("pix_key", group.CreateCustomer().TaxID).Error)

	response := member.PostConfirmed("/disbursements", apitest.Object{
		"quotaId": member.quotaID, "sellerKind": "partner", "partnerId": auctionHouse.ID, "invoiceNumber": "77", "invoiceCents": 42_000_00,
	})

	assert.Contains(t, response.ErrorFields, "partnerId")
}

func TestPartnerIsPaidThroughClearing(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.advanceFunds(70_000_00)
	auctionHouse, err := fixture.CreatePartner(group.DB, partner.Partner{})
	require.NoError(t, err)
	disbursement := apitest.DecodeBody[api.Disbursement](member.PostConfirmed("/disbursements", apitest.Object{
		"quotaId": member.quotaID, "sellerKind": "partner", "partnerId": auctionHouse.ID, "invoiceNumber": "77", "invoiceCents": 42_000_00,
	}))

	group.approveDisbursement(disbursement.ID)

	var item clearing.Item
	require.NoError(t, group.DB.Where("amount_cents = 4200000").Take(&item).Error)
	assert.Equal(t, auctionHouse.PixKey, item.Payee.PixKey)
}

func TestSellerWhoIsACustomerIsCredited(t *testing.T) {
	group := newTestGroup(t)
	member, seller := group.addAwardedMember(), group.CreateCustomer()
	request := member.buildDisbursement(900_00)
	maps.Copy(request, apitest.Object{"taxId": seller.TaxID, "pixKey": seller.TaxID})

	group.approveDisbursement(apitest.DecodeBody[api.Disbursement](member.PostConfirmed("/disbursements", request)).ID)

	assert.EqualValues(t, 900_00, seller.GetBalanceCents())
}

func TestApprovedDisbursementWaitsUntilTheFundCoversIt(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	disbursementID := member.requestDisbursement(42_000_00)
	group.approveDisbursement(disbursementID)
	var statuses []api.DisbursementStatus

	for _, advanceCents := range []int64{40_999_99, 1} {
		group.advanceFunds(advanceCents)
		group.RunJobs()
		statuses = append(statuses, member.getDisbursement(disbursementID).Status)
	}

	assert.Equal(t, []api.DisbursementStatus{"approved", "paid"}, statuses)
}

func TestDisbursementDoesNotSpendMoneyThatCanStillBeRefunded(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.addMember()
	disbursementID := member.requestDisbursement(1_500_00)

	group.approveDisbursement(disbursementID)

	assert.Equal(t, api.DisbursementStatusApproved, member.getDisbursement(disbursementID).Status)
}

func TestLetterIsUsedOnceEverySellerIsPaid(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.advanceFunds(70_000_00)
	firstID, secondID := member.requestDisbursement(42_000_00), member.requestDisbursement(28_000_00)
	group.approveDisbursement(firstID)
	require.Equal(t, api.QuotaStatusAwarded, member.getQuota().Status)

	group.approveDisbursement(secondID)

	assert.Equal(t, api.QuotaStatusLetterUsed, member.getQuota().Status)
}

func TestRefusalMakesTheAmountAvailableAgain(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	disbursementID := member.requestDisbursement(42_000_00)

	group.RunTransaction(func(tx *gorm.DB) error { return consortium.RefuseDisbursement(tx, disbursementID, "Nota ilegível") })

	assert.EqualValues(t, 70_000_00, member.getQuota().LetterAvailableCents)
}

func TestReturnedPaymentReopensTheLetter(t *testing.T) {
	group := newTestGroup(t)
	member := group.addAwardedMember()
	group.advanceFunds(69_000_00)
	disbursementID := member.requestDisbursement(70_000_00)
	group.approveDisbursement(disbursementID)

	group.RunTransaction(func(tx *gorm.DB) error {
		return group.Consortiums.HandleReturn(tx, clearing.Item{SourceID: disbursementID})
	})

	member.sendDisbursement(70_000_00).RequireSuccess()
	assert.EqualValues(t, 70_000_00, group.getFunds().CommonCents)
}

func cancelAuthorizedPayments(member testMember) {
	member.group.RunTransaction(func(tx *gorm.DB) error {
		return member.group.Consortiums.CancelAuthorizedPayments(tx, ledger.Account{CustomerID: member.ID})
	})
}

func TestBlockingRefusesUnpaidDisbursements(t *testing.T) {
	member := newTestGroup(t).addAwardedMember()
	disbursementID := member.requestDisbursement(42_000_00)

	cancelAuthorizedPayments(member)

	assert.Equal(t, "Cancelled to protect your account.", member.getDisbursement(disbursementID).RefusalReason)
}

func TestBlockingWithdrawsOnlyTheCustomersOpenBids(t *testing.T) {
	group := newTestGroup(t)
	blocked, other := group.addMember(), group.addMember()
	blocked.sendFreeBid("10").RequireSuccess()
	other.sendFreeBid("10").RequireSuccess()

	cancelAuthorizedPayments(blocked)

	assert.Zero(t, blocked.getQuota().Bid)
	assert.Equal(t, api.BidStatusPlaced, other.getQuota().Bid.Status)
}
