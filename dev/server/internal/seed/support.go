package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/support"
)

// addSupport gives the rancher a closed conversation, and leaves two others waiting for an advisor.
func (t *timeline) addSupport() {
	rancher := &t.customers.rancher
	t.addCustomerMessage(t.getPastTime(9, 7, 12), rancher, "Quero falar com alguém sobre travar o boi")
	t.addAgentReply(t.getPastTime(9, 7, 15), rancher, "Bom dia, Marta! Quantas arrobas você pretende vender?")
	t.addCustomerMessage(t.getPastTime(9, 7, 18), rancher, "Uns 200 bois de 20 arrobas, daqui a quatro meses")
	t.addAgentReply(t.getPastTime(9, 7, 21), rancher, "Dá para travar só uma parte do lote. Faça o pedido em Hedge e câmbio que eu mando a cotação.")
	t.addTransaction(t.getPastTime(9, 7, 25), func(tx *gorm.DB) error { return support.CloseConversation(tx, rancher.ID, t.team.Advisor) })
	t.addCustomerMessage(t.getPastTime(1, 19, 40), rancher, "quando vence minha parcela?")

	t.addCustomerMessage(t.getPastTime(1, 23, 5), &t.customers.exporter, "Preciso falar com um assessor sobre o NDF do próximo embarque de soja")
	t.addCustomerMessage(t.getPastTime(1, 23, 40), &t.customers.contractor, "Ligaram dizendo que era do banco e pediram um Pix de teste")
}

func (t *timeline) addCustomerMessage(sentAt time.Time, sender *fixture.Customer, text string) {
	t.addEvent(sentAt, func(ctx context.Context) error {
		inquiry, err := t.app.Support.PrepareInquiry(ctx, sender.ID, api.SupportMessageRequest{Text: text})
		if err != nil {
			return err
		}
		return t.app.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			_, err := support.StoreInquiry(tx, inquiry, uuid.New())
			return err
		})
	})
}

func (t *timeline) addAgentReply(sentAt time.Time, recipient *fixture.Customer, text string) {
	t.addTransaction(sentAt, func(tx *gorm.DB) error { return support.SendReply(tx, recipient.ID, t.team.Advisor, text) })
}
