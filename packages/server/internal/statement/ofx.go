package statement

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"porteira/server/internal/calendar"
	"porteira/server/internal/ledger"
	"porteira/server/internal/money"
	"porteira/server/internal/payment"
	"porteira/server/internal/usertext"
)

const (
	ofxContentType = "application/x-ofx"

	// The field lengths of OFX 1.0.2.
	maxOFXNameLength = 32
	maxOFXMemoLength = 255
)

const ofxHeaderFormat = `OFXHEADER:100
DATA:OFXSGML
VERSION:102
SECURITY:NONE
ENCODING:USASCII
CHARSET:1252
COMPRESSION:NONE
OLDFILEUID:NONE
NEWFILEUID:NONE

<OFX>
<SIGNONMSGSRSV1>
<SONRS>
<STATUS>
<CODE>0</CODE>
<SEVERITY>INFO</SEVERITY>
</STATUS>
<DTSERVER>%s</DTSERVER>
<LANGUAGE>POR</LANGUAGE>
</SONRS>
</SIGNONMSGSRSV1>
<BANKMSGSRSV1>
<STMTTRNRS>
<TRNUID>0</TRNUID>
<STATUS>
<CODE>0</CODE>
<SEVERITY>INFO</SEVERITY>
</STATUS>
<STMTRS>
<CURDEF>BRL</CURDEF>
<BANKACCTFROM>
<BANKID>%s</BANKID>
<BRANCHID>%s</BRANCHID>
<ACCTID>%s</ACCTID>
<ACCTTYPE>CHECKING</ACCTTYPE>
</BANKACCTFROM>
<BANKTRANLIST>
<DTSTART>%s</DTSTART>
<DTEND>%s</DTEND>
`

const ofxTransactionFormat = `<STMTTRN>
<TRNTYPE>%s</TRNTYPE>
<DTPOSTED>%s</DTPOSTED>
<TRNAMT>%s</TRNAMT>
<FITID>%s</FITID>
<NAME>%s</NAME>
<MEMO>%s</MEMO>
</STMTTRN>
`

const ofxFooterFormat = `</BANKTRANLIST>
<LEDGERBAL>
<BALAMT>%s</BALAMT>
<DTASOF>%s</DTASOF>
</LEDGERBAL>
</STMTRS>
</STMTTRNRS>
</BANKMSGSRSV1>
</OFX>
`

// OFX 1.0.2 defines only these three entities.
var ofxEscaper = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;")

func (e export) writeOFX(ctx context.Context, output io.Writer) error {
	closingTime := e.period.End.Add(-time.Second)
	if closingTime.After(e.createdAt) {
		closingTime = e.createdAt
	}
	_, err := fmt.Fprintf(output, ofxHeaderFormat, formatOFXTime(e.createdAt),
		payment.OwnBankCode, ledger.Branch, e.accountNumber, formatOFXTime(e.period.Start), formatOFXTime(closingTime))
	if err != nil {
		return err
	}

	balanceCents := e.openingBalanceCents
	err = e.visitTransactions(func(transaction ledger.Transaction) error {
		balanceCents += transaction.AmountCents
		return writeOFXTransaction(ctx, output, transaction)
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, ofxFooterFormat, formatOFXAmount(balanceCents), formatOFXTime(closingTime))
	return err
}

func writeOFXTransaction(ctx context.Context, output io.Writer, transaction ledger.Transaction) error {
	transactionType := "CREDIT"
	if transaction.AmountCents < 0 {
		transactionType = "DEBIT"
	}
	kindName := translateKind(ctx, transaction.Kind)
	// An element cannot be empty, and a name can have no ASCII form.
	name := cmp.Or(formatOFXText(transaction.Counterparty.Name, maxOFXNameLength), formatOFXText(kindName, maxOFXNameLength))
	memo := kindName + " - " + transaction.Counterparty.Name
	if description := transaction.GetDescription(ctx); description != "" {
		memo += " - " + description
	}
	_, err := fmt.Fprintf(output, ofxTransactionFormat, transactionType, formatOFXTime(transaction.CreatedAt),
		formatOFXAmount(transaction.AmountCents), transaction.ID, name, formatOFXText(memo, maxOFXMemoLength))
	return err
}

func formatOFXTime(instant time.Time) string {
	return instant.In(calendar.Location).Format("20060102150405") + "[-3:BRT]"
}

func formatOFXAmount(amountCents int64) string {
	return money.ConvertToReais(amountCents).StringFixed(2)
}

// formatOFXText reduces text to ASCII, which reads the same in any character set that an importer assumes.
func formatOFXText(text string, maxLength int) string {
	asciiText := usertext.CleanLine(strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return -1
		}
		return character
	}, norm.NFKD.String(usertext.CleanCode(text))))
	return ofxEscaper.Replace(asciiText[:min(len(asciiText), maxLength)])
}
