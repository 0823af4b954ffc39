package seed

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/calendar"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/payment"
)

var (
	cattleHaulier = newCompany("Transportes Rota do Boi", "38TRB174", "Banco Cooperativo Sicredi S.A.")
	portTerminal  = newCompany("Terminal Porto das Águas", "39TPA285", "Itaú Unibanco S.A.")
)

func buildWireRequest(holder ledger.Party, bankCode, branch, accountNumber string, amountCents int64, description string) api.TransferRequest {
	account := api.WireAccount{Name: holder.Name, TaxID: holder.TaxID, BankCode: bankCode, Branch: branch, AccountNumber: accountNumber}
	return api.TransferRequest{WireAccount: account, AmountCents: amountCents, Description: description}
}

func (t *timeline) addWires() {
	rancher, exporter := &t.customers.rancher, &t.customers.exporter
	t.addWire(64, rancher, buildWireRequest(veterinarian, "237", "0581", "77310-2", 4_180_00, "Inseminação"))
	t.addWire(26, rancher, buildWireRequest(cattleHaulier, "748", "0812", "45902-1", 3_650_00, "Frete do gado"))
	t.addWire(9, rancher, buildWireRequest(seedSupplier, "001", "1492", "20871-4", 9_300_00, "Semente de braquiária"))
	t.addWire(6, exporter, buildWireRequest(portTerminal, "341", "7320", "11846-0", 48_200_00, "Armazenagem"))
}

// addWire sends the wire on the latest day with settlement that is at least dayCount days ago.
func (t *timeline) addWire(dayCount int, payer *fixture.Customer, request api.TransferRequest) {
	for !calendar.HasSettlement(t.today.AddDays(-dayCount)) {
		dayCount++
	}
	t.addTransaction(t.getPastTime(dayCount, 10, 25), func(tx *gorm.DB) error {
		_, err := payment.SendWire(tx, payer.AccountID, request)
		return err
	})
}

// addClearingWork batches the payments monthly, up to five days ago. It leaves the later payments,
// one return and one credit waiting.
func (t *timeline) addClearingWork() {
	for dayCount := 5; dayCount < 360; dayCount += 30 {
		t.addTransaction(t.getPastTime(dayCount, 17, 15), func(tx *gorm.DB) error {
			_, err := clearing.CreateBatch(tx, t.team.Operator.ID)
			return err
		})
	}
	t.addTransaction(t.now.Add(-3*time.Hour), func(tx *gorm.DB) error {
		var item clearing.Item
		if err := tx.Where("payee ->> 'taxId' = ?", portTerminal.TaxID).Take(&item).Error; err != nil {
			return err
		}
		_, err := clearing.RequestReturn(tx, item.ID, t.team.SecondOperator.ID, "Conta de destino encerrada")
		return err
	})
	t.addTransaction(t.now.Add(-40*time.Minute), func(tx *gorm.DB) error {
		_, err := payment.RecordCredit(tx, t.team.SecondOperator.ID, payment.CreditRequest{
			ExternalReference: "STR" + t.today.Format("20060102") + "000418273",
			Recipient:         t.customers.rancher.TaxID,
			Kind:              api.TransactionKindTedIn,
			AmountCents:       23_040_00,
			PayerName:         meatPacker.Name,
			PayerTaxID:        meatPacker.TaxID,
			PayerBankCode:     "001",
			Description:       "Venda de 4 bois",
		})
		return err
	})
}
