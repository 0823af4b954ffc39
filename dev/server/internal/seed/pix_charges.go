package seed

import (
	"time"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/payment"
	"porteira/server/internal/pix"
)

func (t *timeline) addPixKeys() {
	addKey := func(minute int, owner *fixture.Customer, keyType api.PixKeyType) {
		t.addTransaction(t.getPastTime(historyDayCount, 9, minute), func(tx *gorm.DB) error {
			_, err := payment.RegisterPixKey(tx, owner.AccountID, api.PixKeyRequest{Type: keyType})
			return err
		})
	}
	addKey(0, &t.customers.contractor, api.PixKeyTypePhone)
	addKey(1, &t.customers.rancher, api.PixKeyTypePhone)
	addKey(2, &t.customers.rancher, api.PixKeyTypeRandom)
}

func (t *timeline) addCharges() {
	t.addChargePayment(t.getPastTime(38, 16, 20), &t.customers.contractor, t.addRancherCharge(39, 1_350_00, "Mourões de aroeira"))
	t.addChargePayment(t.getPastTime(8, 11, 5), &t.customers.exporter, t.addRancherCharge(8, 7_800_00, "Frete de milho"))
	t.addChargePayment(t.getPastTime(4, 14, 32), &t.customers.contractor, t.addRancherCharge(5, 2_600_00, "Bezerro desmamado"))
	t.addRancherCharge(1, 4_500_00, "Aluguel do pasto")
}

// addRancherCharge returns a charge that is filled in when its event runs.
func (t *timeline) addRancherCharge(dayCount int, amountCents int64, description string) *payment.Charge {
	var charge payment.Charge
	t.addTransaction(t.getPastTime(dayCount, 9, 10), func(tx *gorm.DB) (err error) {
		var key payment.PixKey
		if err := tx.Where("account_id = ? AND type = ?", t.customers.rancher.AccountID, pix.KeyTypeRandom).Take(&key).Error; err != nil {
			return err
		}
		charge, err = payment.CreateCharge(tx, key.AccountID, api.PixChargeRequest{PixKeyID: key.ID, AmountCents: amountCents, Description: description})
		return err
	})
	return &charge
}

func (t *timeline) addChargePayment(eventTime time.Time, payer *fixture.Customer, charge *payment.Charge) {
	t.addTransaction(eventTime, func(tx *gorm.DB) error {
		_, err := payment.SendPixTransfer(tx, payer.AccountID, api.TransferRequest{
			PixKey: charge.PixKey, Txid: charge.Txid, AmountCents: charge.AmountCents, Description: charge.Description,
		})
		return err
	})
}
