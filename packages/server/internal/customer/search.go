package customer

import (
	"regexp"
	"strings"

	"gorm.io/gorm"

	"porteira/server/internal/phone"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

const maxSearchWordCount = 10

var (
	nameWordPattern      = regexp.MustCompile(`[a-z0-9]{1,140}`)
	accountNumberPattern = regexp.MustCompile(`^([0-9]+)[ -]?([0-9])$`)
)

// FilterCustomers returns a query for the customers that text names: by the start of any words of
// the name, or by a whole tax ID, phone or account number. Blank text matches everyone.
func FilterCustomers(db *gorm.DB, text string) *gorm.DB {
	if usertext.Clean(text) == "" {
		return db.Model(&Customer{})
	}
	// A failed parse returns "", which matches no row.
	taxID, _ := taxid.Parse(text)
	phoneNumber, _ := phone.Parse(text)
	accountNumber := accountNumberPattern.ReplaceAllString(usertext.CleanCode(text), "$1-$2")

	// OFFSET 0 hides the caller's ORDER BY and LIMIT from the planner, which would otherwise read
	// the whole table in that order to find a rare name.
	return db.Table(`(
		SELECT * FROM customers
		WHERE split_name(legal_name) @@ to_tsquery('simple', ?) OR tax_id = ? OR phone = ?
			OR id = (SELECT customer_id FROM accounts WHERE number = ?)
		OFFSET 0) AS customers`, buildPrefixQuery(text), taxID, phoneNumber, accountNumber)
}

// FilterPendingApplicants returns a query for the review queue.
func FilterPendingApplicants(db *gorm.DB) *gorm.DB {
	return db.Model(&Customer{}).Where("status = 'pending_review'")
}

// buildPrefixQuery converts "João Silv" to the tsquery "joao:* & silv:*".
func buildPrefixQuery(text string) string {
	var terms []string
	for _, word := range nameWordPattern.FindAllString(usertext.FoldText(text), maxSearchWordCount) {
		terms = append(terms, word+":*")
	}
	return strings.Join(terms, " & ")
}
