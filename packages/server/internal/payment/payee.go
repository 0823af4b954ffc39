package payment

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/clearing"
	"porteira/server/internal/ledger"
	"porteira/server/internal/locale"
	"porteira/server/internal/pix"
	"porteira/server/internal/referencedata"
	"porteira/server/internal/taxid"
	"porteira/server/internal/usertext"
)

// OwnBankCode addresses an account here. No institution in the Banco Central's list has it.
const OwnBankCode = "999"

// A check digit is X at Banco do Brasil and P at Bradesco when the remainder is 10.
var (
	branchPattern        = regexp.MustCompile(`^([0-9]{1,4})(?:[- ]*[0-9XP])?$`)
	accountNumberPattern = regexp.MustCompile(`^0*([1-9][0-9]{0,18})([0-9XP])$`)
)

// ParsePayee returns the stored form of a payee as typed: a name, a tax ID, and a Pix key or, when
// the key is empty, a bank account. A key or account held here must belong to the tax ID, and the
// holder's legal name then replaces the typed one. Refusals name the fields name, taxId, pixKey,
// bankCode, branch and accountNumber.
func ParsePayee(db *gorm.DB, typed clearing.Payee) (clearing.Payee, error) {
	payee, err := normalizePayee(typed)
	if err != nil {
		return clearing.Payee{}, err
	}
	holder, err := findPayeeHolder(db, payee)
	switch {
	case err != nil:
		return clearing.Payee{}, err
	case holder != nil && holder.TaxID == payee.TaxID:
		payee.Name = holder.LegalName
	case payee.BankCode == OwnBankCode:
		// One refusal for an unknown account and a wrong tax ID, so that it reveals no account number.
		return clearing.Payee{}, ErrPayeeAccountNotFound.WithField("accountNumber")
	case holder != nil:
		return clearing.Payee{}, ErrPayeeKeyMismatch.WithField("pixKey")
	}
	return payee, nil
}

// FindPayeeAccountID returns the account here of a payee in the stored form, or uuid.Nil when the
// payee is at another institution.
func FindPayeeAccountID(db *gorm.DB, payee clearing.Payee) (uuid.UUID, error) {
	holder, err := findPayeeHolder(db, payee)
	if holder == nil || holder.TaxID != payee.TaxID {
		return uuid.Nil, err
	}
	return holder.AccountID, nil
}

// FindBankName returns the name of the institution with a COMPE code, this bank included.
func FindBankName(bankCode string) (name string, isFound bool) {
	if bankCode == OwnBankCode {
		return ledger.InstitutionName, true
	}
	bank, isFound := referencedata.FindBank(bankCode)
	return bank.Name, isFound
}

func findPayeeHolder(db *gorm.DB, payee clearing.Payee) (*accountHolder, error) {
	switch {
	case payee.PixKey != "":
		return findKeyHolder(db, payee.PixKey)
	case payee.BankCode == OwnBankCode && payee.Branch == ledger.Branch:
		return findAccountHolder(db.Where("accounts.number = ?", payee.AccountNumber))
	default:
		return nil, nil
	}
}

func normalizePayee(typed clearing.Payee) (clearing.Payee, error) {
	fieldErrors := map[string]locale.Message{}
	parseField := func(fieldName, text string, parseText func(string) (string, error)) string {
		value, err := parseText(text)
		if err != nil {
			fieldErrors[fieldName] = apierror.ClassifyError(err).GetMessage()
		}
		return value
	}

	payee := clearing.Payee{
		Name:  parseField("name", typed.Name, parsePayeeName),
		TaxID: parseField("taxId", typed.TaxID, parsePayeeTaxID),
	}
	if usertext.Clean(typed.PixKey) != "" {
		payee.PixKey = parseField("pixKey", typed.PixKey, func(text string) (string, error) { return parsePayeeKey(text, payee.TaxID) })
	} else {
		payee.BankCode = parseField("bankCode", typed.BankCode, parseBankCode)
		payee.Branch = parseField("branch", typed.Branch, parseBranch)
		payee.AccountNumber = parseField("accountNumber", typed.AccountNumber, parseAccountNumber)
	}
	if len(fieldErrors) > 0 {
		return clearing.Payee{}, apierror.NewValidationError(fieldErrors)
	}
	return payee, nil
}

func parsePayeeName(input string) (string, error) {
	name := usertext.CleanLine(input)
	if name == "" {
		return "", ErrPayeeNameRequired
	}
	return name, nil
}

func parsePayeeTaxID(input string) (string, error) {
	taxID, err := taxid.Parse(input)
	if err != nil {
		return "", apierror.ErrInvalidTaxID
	}
	return taxID, nil
}

// parsePayeeKey uses the rule that a tax ID key is its holder's own: eleven digits that are valid
// as both a CPF and a phone number are the CPF only if they equal payeeTaxID.
func parsePayeeKey(input, payeeTaxID string) (string, error) {
	key, err := pix.ParseKey(input)
	if errors.Is(err, pix.ErrAmbiguousKey) {
		if key, err = pix.ParseStoredKey(input); key.Value != payeeTaxID {
			key, err = pix.ParseKey("+55" + input)
		}
	}
	if err != nil {
		return "", explainPixError(err)
	}
	if key.Type == pix.KeyTypeTaxID && key.Value != payeeTaxID {
		return "", ErrPayeeKeyMismatch
	}
	return key.Value, nil
}

func parseBankCode(input string) (string, error) {
	bankCode := padBankCode(input)
	if _, isFound := FindBankName(bankCode); !isFound {
		return "", ErrUnknownBank
	}
	return bankCode, nil
}

func padBankCode(input string) string {
	return fmt.Sprintf("%03s", usertext.CleanCode(input))
}

// parseBranch returns four digits. A wire does not carry the branch's check digit.
func parseBranch(input string) (string, error) {
	match := branchPattern.FindStringSubmatch(strings.ToUpper(usertext.RemoveCharacters(usertext.CleanCode(input), ".")))
	if match == nil {
		return "", ErrInvalidBranch
	}
	return fmt.Sprintf("%04s", match[1]), nil
}

// parseAccountNumber returns the form 12345-6. The last character typed is the check digit.
func parseAccountNumber(input string) (string, error) {
	match := accountNumberPattern.FindStringSubmatch(strings.ToUpper(usertext.RemoveCharacters(usertext.CleanCode(input), " .-")))
	if match == nil {
		return "", ErrInvalidAccountNumber
	}
	return match[1] + "-" + match[2], nil
}
