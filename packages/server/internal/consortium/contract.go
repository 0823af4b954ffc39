package consortium

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
	"porteira/server/internal/taxid"
)

// Each clause has the catalogue entries "consortium_contract.<name>.title" and ".text".
var contractClauseNames = []string{"credit", "instalments", "late_payment", "draws", "bids", "credit_letter", "cancellation", "simplifications"}

// quotaContract holds rendered text, so that a later change of wording cannot alter what was accepted.
type quotaContract struct {
	QuotaID     uuid.UUID `gorm:"primaryKey"`
	MemberName  string
	MemberTaxID string
	Clauses     []api.QuotaContractClause `gorm:"serializer:json"`
}

func buildContractClauses(ctx context.Context, group Group) []api.QuotaContractClause {
	params := []locale.Param{
		locale.NewTextParam("groupName", group.Name),
		locale.NewAmountParam("creditValue", group.CreditValueCents),
		locale.NewAmountParam("total", group.GetTotalCents()),
		locale.NewAmountParam("instalment", group.GetInstalmentCents()),
		locale.NewIntegerParam("termMonths", group.TermMonths),
		locale.NewIntegerParam("dueDay", group.DueDay),
		locale.NewNumberParam("adminFeePct", group.AdminFeePct),
		locale.NewNumberParam("reserveFundPct", group.ReserveFundPct),
		locale.NewNumberParam("finePct", money.StandardLateTerms.FinePct),
		locale.NewNumberParam("interestPct", money.StandardLateTerms.MonthlyInterestPct),
		locale.NewNumberParam("maxFreeBidPct", maxFreeBidPct),
		locale.NewNumberParam("maxEmbeddedBidPct", maxEmbeddedBidPct),
		locale.NewIntegerParam("defaultOverdueCount", defaultOverdueCount),
		locale.NewIntegerParam("fullRefundDayCount", fullRefundDayCount),
	}
	clauses := make([]api.QuotaContractClause, len(contractClauseNames))
	for index, name := range contractClauseNames {
		clauses[index] = api.QuotaContractClause{
			Title: locale.NewMessage("consortium_contract." + name + ".title").Translate(ctx),
			Text:  locale.NewMessage("consortium_contract."+name+".text", params...).Translate(ctx),
		}
	}
	return clauses
}

func storeContract(ctx context.Context, tx *gorm.DB, quota Quota, member ledger.Party) error {
	contract := quotaContract{QuotaID: quota.ID, MemberName: member.Name, MemberTaxID: member.TaxID, Clauses: buildContractClauses(ctx, quota.Group)}
	if err := tx.Create(&contract).Error; err != nil {
		return fmt.Errorf("store contract quotaID=%s: %w", quota.ID, err)
	}
	return nil
}

func getContract(db *gorm.DB, customerID, quotaID uuid.UUID) (api.QuotaContract, error) {
	quota, err := GetQuota(db, customerID, quotaID)
	if err != nil {
		return api.QuotaContract{}, err
	}
	var contract quotaContract
	if err := db.Where("quota_id = ?", quotaID).Take(&contract).Error; err != nil {
		return api.QuotaContract{}, fmt.Errorf("get contract quotaID=%s: %w", quotaID, err)
	}
	return api.QuotaContract{
		QuotaNumber:      quota.Number,
		GroupName:        quota.Group.Name,
		CreditValueCents: quota.Group.CreditValueCents,
		MemberName:       contract.MemberName,
		MemberTaxID:      taxid.Format(contract.MemberTaxID),
		AcceptedAt:       quota.CreatedAt,
		Clauses:          contract.Clauses,
	}, nil
}
