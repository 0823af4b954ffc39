package statement

import (
	"context"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porteira/server/internal/api"
	"porteira/server/internal/locale"
	"porteira/server/internal/money"
	"porteira/server/internal/usertext"
)

var transactionKinds = []api.TransactionKind{
	api.TransactionKindPixOut, api.TransactionKindPixIn, api.TransactionKindTedOut, api.TransactionKindTedIn,
	api.TransactionKindBill, api.TransactionKindConsortium, api.TransactionKindInvestment,
	api.TransactionKindInsurance, api.TransactionKindFee, api.TransactionKindHedge,
}

// buildSearchCondition matches a transaction that has every word of foldedText, or whose amount it is.
func buildSearchCondition(ctx context.Context, foldedText string) clause.Expression {
	var wordConditions []clause.Expression
	for word := range strings.FieldsSeq(foldedText) {
		wordConditions = append(wordConditions, gorm.Expr("(strpos(search_text, ?) > 0 OR kind IN ?)", word, listKindsNamed(ctx, word)))
	}
	hasEveryWord := clause.And(wordConditions...)

	amountCents, err := money.ParseAmount(strings.TrimLeft(usertext.CleanCode(foldedText), "+-"))
	if err != nil {
		return hasEveryWord
	}
	return gorm.Expr("(? OR abs(amount_cents) = ?)", hasEveryWord, amountCents)
}

// listKindsNamed returns the kinds whose name, in the language of ctx, is foldedWord.
func listKindsNamed(ctx context.Context, foldedWord string) []api.TransactionKind {
	var kinds []api.TransactionKind
	for _, kind := range transactionKinds {
		if usertext.FoldText(translateKind(ctx, kind)) == foldedWord {
			kinds = append(kinds, kind)
		}
	}
	return kinds
}

func translateKind(ctx context.Context, kind api.TransactionKind) string {
	return locale.NewMessage("statement.kind." + string(kind)).Translate(ctx)
}
