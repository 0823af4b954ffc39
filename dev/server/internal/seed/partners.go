package seed

import (
	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/partner"
	"porteira/server/internal/taxid"
)

var seededPartners = []partner.Partner{
	buildAuctionHouse("Leilões Três Porteiras", "Mato Grosso", "tresporteiras", "81LTP174"),
	buildAuctionHouse("Martelo do Cerrado Leilões", "Goiás", "martelodocerrado", "82MCL285"),
	buildAuctionHouse("Remates Coxilha Azul", "Rio Grande do Sul", "coxilhaazul", "83RCA396"),
	buildAuctionHouse("Leiloeira Berrante de Prata", "Mato Grosso do Sul", "berrantedeprata", "84LBP407"),
	buildAssociation("Associação dos Criadores do Vale Dourado", "Goiás", "valedourado"),
	buildAssociation("Produtores de Grãos do Chapadão Norte", "Mato Grosso", "chapadaonorte"),
	buildAssociation("Cafeicultores da Serra Clara", "Minas Gerais", "serraclara"),
	buildAssociation("União Rural das Águas do Xingu", "Pará", "aguasdoxingu"),
}

func buildAssociation(name, region, subdomain string) partner.Partner {
	return partner.Partner{Kind: api.PartnerKindAssociation, Name: name, Region: region, WebsiteURL: "https://" + subdomain + ".example.com"}
}

func buildAuctionHouse(name, region, subdomain, cnpjRoot string) partner.Partner {
	auctionHouse := buildAssociation(name, region, subdomain)
	auctionHouse.Kind = api.PartnerKindAuctionHouse
	auctionHouse.TaxID = taxid.AppendCheckDigits(cnpjRoot + "0001")
	auctionHouse.PixKey = auctionHouse.TaxID
	return auctionHouse
}

func (t *timeline) addPartners() {
	for _, fields := range seededPartners {
		t.addTransaction(t.getPastTime(historyDayCount-1, 7, 0), func(tx *gorm.DB) error {
			_, err := partner.CreatePartner(tx, fields)
			return err
		})
	}
}
