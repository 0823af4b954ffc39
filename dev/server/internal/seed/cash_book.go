package seed

import (
	"strconv"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/cashbook"
	"porteira/server/internal/ledger"
)

// unclassifiedDayCount is how many recent days of the rancher's debits stay unclassified.
const unclassifiedDayCount = 4

var categoriesByCounterparty = map[string]api.AnnotationCategory{
	meatPacker.Name:       api.AnnotationCategoryCattleSale,
	grainTrader.Name:      api.AnnotationCategoryGrainSale,
	dairy.Name:            api.AnnotationCategoryOther,
	feedSupplier.Name:     api.AnnotationCategoryFeed,
	seedSupplier.Name:     api.AnnotationCategorySeedFertilizer,
	fuelStation.Name:      api.AnnotationCategoryFuel,
	veterinarian.Name:     api.AnnotationCategoryVeterinary,
	partsStore.Name:       api.AnnotationCategoryMachinery,
	powerUtility.Name:     api.AnnotationCategoryOther,
	cattleHaulier.Name:    api.AnnotationCategoryOther,
	internetProvider.Name: api.AnnotationCategoryPersonal,
}

func (t *timeline) addCashBook() {
	t.addTransaction(t.now, func(tx *gorm.DB) error {
		accountID := t.customers.rancher.AccountID
		ranch, err := cashbook.CreateProperty(tx, accountID, "Fazenda Santa Luzia")
		if err != nil {
			return err
		}
		cropFarm, err := cashbook.CreateProperty(tx, accountID, "Sítio Três Barras")
		if err != nil {
			return err
		}
		var transactions []ledger.Transaction
		err = tx.Where("account_id = ? AND (amount_cents > 0 OR created_at < ?)", accountID, t.getPastTime(unclassifiedDayCount, 0, 0)).
			Order("created_at, id").Find(&transactions).Error
		if err != nil {
			return err
		}
		for index, transaction := range transactions {
			category := t.chooseCashBookCategory(transaction)
			if category == "" {
				continue
			}
			if err := cashbook.SetAnnotation(tx, accountID, transaction.ID, buildAnnotation(category, 4_100+index, ranch, cropFarm)); err != nil {
				return err
			}
		}
		return nil
	})
}

// chooseCashBookCategory returns "" for a transaction that gets no annotation.
func (t *timeline) chooseCashBookCategory(transaction ledger.Transaction) api.AnnotationCategory {
	switch {
	case transaction.Kind == api.TransactionKindInsurance:
		return api.AnnotationCategoryOther
	case transaction.Counterparty.TaxID == t.customers.contractor.TaxID && transaction.AmountCents < 0:
		return api.AnnotationCategoryLabour
	default:
		return categoriesByCounterparty[transaction.Counterparty.Name]
	}
}

func buildAnnotation(category api.AnnotationCategory, documentNumber int, ranch, cropFarm api.FarmProperty) api.Annotation {
	annotation := api.Annotation{
		Category: category, DocumentType: api.AnnotationDocumentTypeNotaFiscal, DocumentNumber: strconv.Itoa(documentNumber),
	}
	switch category {
	case api.AnnotationCategoryPersonal:
		return api.Annotation{Category: category}
	case api.AnnotationCategoryLabour:
		annotation.PropertyID, annotation.DocumentType = ranch.ID, api.AnnotationDocumentTypeReceipt
	case api.AnnotationCategoryGrainSale, api.AnnotationCategorySeedFertilizer, api.AnnotationCategoryFuel, api.AnnotationCategoryMachinery:
		annotation.PropertyID = cropFarm.ID
	default:
		annotation.PropertyID = ranch.ID
	}
	return annotation
}
