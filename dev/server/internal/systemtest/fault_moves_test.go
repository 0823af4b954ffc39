package systemtest

import (
	"context"
	"errors"
	"math/rand/v2"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/dev/internal/apiclient"
	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/hedge"
)

const pixDescription = "Pagamento do leite"

// cycleResults is how many rows one cycle of moves must create.
var cycleResults = map[string]int{
	"transactions WHERE kind = 'pix_in'":                                          1,
	"transactions WHERE kind = 'pix_out' AND amount_cents < 0":                    2,
	"transactions WHERE kind = 'pix_out' AND reversed_transaction_id IS NOT NULL": 1,
	"transactions WHERE kind = 'ted_out' AND amount_cents = -700":                 1,
	"transactions WHERE kind = 'ted_in' AND amount_cents = 900":                   1,
	"transactions WHERE kind = 'bill'":                                            1,
	"transactions WHERE kind = 'investment'":                                      2,
	"transactions WHERE kind = 'insurance'":                                       1,
	"bids":                                                                        1,
	"clearing_items WHERE source_kind = 'disbursement'":                           1,
}

// sendMovesUntil repeats whole cycles of moves until stop is closed.
func (m *member) sendMovesUntil(ctx context.Context, stop <-chan struct{}) error {
	moves := []func(context.Context) error{
		m.sendPix, m.sendReturnedPix, m.sendWire, m.receiveCredit, m.payBill,
		m.useQuota, m.requestDisbursement, m.buyAndSell, m.acceptInsurance, m.acceptHedge,
	}
	for {
		for _, sendMove := range moves {
			if err := sendMove(ctx); err != nil {
				return err
			}
		}
		m.cycleCount++
		select {
		case <-stop:
			return nil
		default:
		}
	}
}

func (m *member) findID(sql string, values ...any) (id string) {
	m.run.App.DB.Raw(sql, values...).Find(&id) // An empty ID fails the request that uses it.
	return id
}

func (m *member) getToday() calendar.Date {
	return calendar.GetDate(m.run.Clock.Now())
}

// The amounts of Pix are small enough for the night limit.
func (m *member) sendPix(ctx context.Context) error {
	_, err := m.confirmOperation(ctx, "/transfers", api.TransferRequest{Type: "pix", PixKey: m.neighbour.TaxID, AmountCents: 1, Description: pixDescription}, 1)
	return err
}

func (m *member) sendReturnedPix(ctx context.Context) error {
	request := api.TransferRequest{Type: "pix", PixKey: "venda@example.com", RecipientName: "Casa do Criador", AmountCents: 2}
	sent, err := apiclient.DecodeJSON[api.Transaction](m.confirmOperation(ctx, "/transfers", request, 1))
	if err != nil {
		return err
	}
	// A refusal means that another member's batch has already taken the item.
	err = m.submitForm(ctx, 0, "/clearing", "clearing.create_batch", nil)
	if _, isRefusal := errors.AsType[*apiclient.StatusError](err); err != nil && !isRefusal {
		return err
	}
	itemID := m.findID("SELECT id FROM clearing_items WHERE source_id = ?", sent.ID)
	if err := m.submitForm(ctx, 0, "/clearing/items/"+itemID, "return.request", map[string]string{"reason": "Conta encerrada"}); err != nil {
		return err
	}
	return m.submitForm(ctx, 1, "/returns/"+m.findID("SELECT id FROM clearing_returns WHERE item_id = ?", itemID), "return.approve", nil)
}

func (m *member) sendWire(ctx context.Context) error {
	account := api.WireAccount{Name: "Casa do Criador", TaxID: "12345678000195", BankCode: "001", Branch: "1234", AccountNumber: "56789-0"}
	_, err := m.confirmOperation(ctx, "/transfers", api.TransferRequest{Type: "ted", AmountCents: 7_00, WireAccount: account}, 1)
	return err
}

func (m *member) receiveCredit(ctx context.Context) error {
	reference := uuid.NewString()
	err := m.submitForm(ctx, 0, "/credits/new", "credit.record", map[string]string{
		"recipient": m.TaxID, "kind": "ted_in", "amount": "9", "externalReference": reference,
		"payerName": "Cooperativa Vale Verde", "payerTaxId": "12345678000195", "payerBankCode": "001",
	})
	if err != nil {
		return err
	}
	return m.submitForm(ctx, 1, "/credits/"+m.findID("SELECT id FROM incoming_credits WHERE external_reference ILIKE ?", reference), "credit.approve", nil)
}

func (m *member) payBill(ctx context.Context) error {
	barcode := fixture.BuildBankBarcode("001", 50_00, m.getToday().AddDays(5), rand.Int64())
	_, err := m.confirmOperation(ctx, "/bills/pay", api.BillPaymentRequest{DigitableLine: barcode, TotalCents: 50_00}, 1)
	return err
}

func (m *member) useQuota(ctx context.Context) error {
	quota, err := apiclient.DecodeJSON[api.Quota](m.confirmOperation(ctx, "/quotas", api.QuotaRequest{GroupID: m.run.openGroupID}, 1))
	if err != nil {
		return err
	}
	quotaPath := "/quotas/" + quota.ID.String()
	if _, err := m.confirmOperation(ctx, quotaPath+"/payments", apiclient.Object{"number": 2, "totalCents": 1_170_00}, 1); err != nil {
		return err
	}
	if _, err := m.confirmOperation(ctx, "/bids", apiclient.Object{"quotaId": quota.ID, "pct": "10", "embedded": false}, 0); err != nil {
		return err
	}
	_, err = m.confirmOperation(ctx, quotaPath+"/cancellation", apiclient.Object{"amountCents": 2_340_00}, 1)
	return err
}

func (m *member) requestDisbursement(ctx context.Context) error {
	disbursement, err := apiclient.DecodeJSON[api.Disbursement](m.confirmOperation(ctx, "/disbursements", apiclient.Object{
		"quotaId": m.awardedQuotaID, "sellerKind": "other", "seller": "Fazenda Santa Luzia", "taxId": "12345678000195",
		"pixKey": "gado@example.com", "invoiceNumber": uuid.NewString()[:18], "invoiceCents": 10_00,
	}, 0))
	if err != nil {
		return err
	}
	return m.submitForm(ctx, 0, "/disbursements/"+disbursement.ID.String(), "disbursement.approve", nil)
}

func (m *member) buyAndSell(ctx context.Context) error {
	if _, err := m.confirmOperation(ctx, "/orders", api.OrderRequest{ProductID: m.run.productID, Side: "buy", AmountCents: 1_000_00}, 1); err != nil {
		return err
	}
	_, err := m.confirmOperation(ctx, "/orders", api.OrderRequest{ProductID: m.run.productID, Side: "sell", SellAll: true}, 1)
	return err
}

func (m *member) acceptInsurance(ctx context.Context) error {
	var proposalID uuid.UUID
	err := m.run.App.DB.Transaction(func(tx *gorm.DB) (err error) {
		proposalID, err = fixture.CreateInsuranceProposal(tx, fixture.InsuranceProposalOptions{CustomerID: m.ID, AccountID: m.AccountID, Type: "life", Status: "quoted"})
		return err
	})
	if err != nil {
		return err
	}
	quoteID := m.findID("SELECT id FROM insurance_quotes WHERE proposal_id = ?", proposalID)
	_, err = m.confirmOperation(ctx, "/insurance/proposals/"+proposalID.String()+"/accept", apiclient.Object{"quoteId": quoteID}, 1)
	return err
}

func (m *member) acceptHedge(ctx context.Context) error {
	var request hedge.Request
	err := m.run.App.DB.Transaction(func(tx *gorm.DB) (err error) {
		request, err = fixture.CreateHedge(tx, m.AccountID, buildHedgeOptions(calendar.AddBusinessDays(m.getToday(), 40)))
		return err
	})
	if err != nil {
		return err
	}
	_, err = m.confirmOperation(ctx, "/quotes/"+request.Quote.ID.String()+"/accept", apiclient.Object{"isRiskAcknowledged": true}, 0)
	return err
}
