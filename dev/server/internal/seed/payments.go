package seed

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/ledger"
	"porteira/server/internal/payment"
	"porteira/server/internal/taxid"
)

func newCompany(name, cnpjRoot, institution string) ledger.Party {
	return ledger.Party{Name: name, TaxID: taxid.AppendCheckDigits(cnpjRoot + "0001"), Institution: institution}
}

var (
	meatPacker   = newCompany("Frigorífico Vale Azul", "11FVA407", "Banco do Brasil S.A.")
	dairy        = newCompany("Laticínio Boa Vista", "22LBV518", "Banco Cooperativo Sicredi S.A.")
	grainTrader  = newCompany("Armazéns Teles Pires", "33ATP629", "Itaú Unibanco S.A.")
	feedSupplier = newCompany("Nutrição Campo Bom", "44NCB730", "Banco Bradesco S.A.")
	seedSupplier = newCompany("Sementes Horizonte", "55SHZ841", "Banco do Brasil S.A.")
	fuelStation  = newCompany("Posto Trevo do Norte", "66PTN952", "Caixa Econômica Federal")
	veterinarian = newCompany("Veterinária Boi Forte", "77VBF063", "Banco Bradesco S.A.")
)

func (t *timeline) addPayments() {
	rancher, exporter := &t.customers.rancher, &t.customers.exporter
	t.addPixKeys()
	t.addCharges()
	t.addWires()
	t.addClearingWork()

	for monthIndex := range 13 {
		dayCount := 30 * monthIndex
		variationCents := int64(monthIndex*7%5) * 137_45
		t.addCredit(t.getPastTime(dayCount+3, 7, 58), rancher, api.TransactionKindPixIn, dairy, 5_500_00+variationCents, "Leite do mês")
		t.addSupplierPix(t.getPastTime(dayCount+2, 15, 30), rancher, feedSupplier, 12_750_00-3*variationCents, "Sal mineral e ração")
		t.addSupplierPix(t.getPastTime(dayCount+11, 10, 12), rancher, fuelStation, 3_480_20+2*variationCents, "Diesel")
		t.addSupplierPix(t.getPastTime(dayCount+19, 14, 5), rancher, veterinarian, 1_260_00+variationCents, "Vacinas e visita")
		t.addPix(t.getPastTime(dayCount+1, 9, 41), rancher, api.TransferRequest{PixKey: "+5566999000142", AmountCents: 2_800_00 + variationCents, Description: "Conserto da cerca"})
		t.addCredit(t.getPastTime(dayCount+6, 11, 20), exporter, api.TransactionKindTedIn, grainTrader, 940_000_00+100*variationCents, "Embarque de soja")
		t.addSupplierPix(t.getPastTime(dayCount+16, 16, 2), exporter, seedSupplier, 812_500_00, "Compra de grãos")
	}

	t.addCredit(t.getPastTime(310, 9, 30), rancher, api.TransactionKindTedIn, grainTrader, 286_300_00, "Venda de soja")
	t.addCredit(t.getPastTime(225, 10, 45), rancher, api.TransactionKindTedIn, meatPacker, 198_720_00, "Venda de 36 bois")
	t.addSupplierPix(t.getPastTime(120, 13, 15), rancher, seedSupplier, 94_500_00, "Semente e adubo")
	t.addCredit(t.getPastTime(17, 8, 40), rancher, api.TransactionKindTedIn, grainTrader, 31_900_00, "Venda de milho")
	t.addCredit(t.getPastTime(1, 16, 12), rancher, api.TransactionKindTedIn, meatPacker, 86_400_00, "Venda de 15 bois")
}

func (t *timeline) addCredit(eventTime time.Time, recipient *fixture.Customer, kind api.TransactionKind, payer ledger.Party, amountCents int64, description string) {
	t.addTransaction(eventTime, func(tx *gorm.DB) error {
		_, err := payment.PostIncomingCredit(tx, ledger.Movement{
			AccountID: recipient.AccountID, Kind: kind, AmountCents: amountCents, Counterparty: payer, Description: description,
		})
		return err
	})
}

func (t *timeline) addSupplierPix(eventTime time.Time, payer *fixture.Customer, supplier ledger.Party, amountCents int64, description string) {
	t.addPix(eventTime, payer, api.TransferRequest{PixKey: supplier.TaxID, RecipientName: supplier.Name, AmountCents: amountCents, Description: description})
}

func (t *timeline) addPix(eventTime time.Time, payer *fixture.Customer, request api.TransferRequest) {
	t.addTransaction(eventTime, func(tx *gorm.DB) error {
		_, err := payment.SendPixTransfer(tx, payer.AccountID, request)
		return err
	})
}
