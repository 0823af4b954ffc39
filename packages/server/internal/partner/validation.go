package partner

import (
	"errors"
	"net/url"
	"strings"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/locale"
	"porteira/server/internal/pix"
)

// Regions lists Brazil's federative units.
var Regions = []string{
	"Acre", "Alagoas", "Amapá", "Amazonas", "Bahia", "Ceará", "Distrito Federal", "Espírito Santo", "Goiás",
	"Maranhão", "Mato Grosso", "Mato Grosso do Sul", "Minas Gerais", "Pará", "Paraíba", "Paraná", "Pernambuco",
	"Piauí", "Rio de Janeiro", "Rio Grande do Norte", "Rio Grande do Sul", "Rondônia", "Roraima",
	"Santa Catarina", "São Paulo", "Sergipe", "Tocantins",
}

var errInvalidWebsiteURL = errors.New("website URL is not a plain HTTPS address")

// normalizeFields converts the website and the Pix key to their stored forms, or reports each invalid field.
func (p *Partner) normalizeFields() (err error) {
	fieldErrors := map[string]locale.Message{}
	if p.WebsiteURL != "" {
		if p.WebsiteURL, err = parseWebsiteURL(p.WebsiteURL); err != nil {
			fieldErrors["websiteUrl"] = locale.NewMessage("field.partner_website_invalid")
		}
	}

	isAuctionHouse := p.Kind == api.PartnerKindAuctionHouse
	if isAuctionHouse && p.TaxID == "" {
		fieldErrors["taxId"] = locale.NewMessage("field.required")
	}
	switch key, err := pix.ParseKey(p.PixKey); {
	case err == nil:
		p.PixKey = key.Value
	case errors.Is(err, pix.ErrAmbiguousKey):
		fieldErrors["pixKey"] = locale.NewMessage("field.partner_pix_key_ambiguous")
	case !errors.Is(err, pix.ErrEmptyKey):
		fieldErrors["pixKey"] = locale.NewMessage("field.partner_pix_key_invalid")
	case isAuctionHouse:
		fieldErrors["pixKey"] = locale.NewMessage("field.required")
	}

	if len(fieldErrors) > 0 {
		return apierror.NewValidationError(fieldErrors)
	}
	return nil
}

// parseWebsiteURL reads an address typed with no scheme as HTTPS. It refuses user information,
// which can disguise the real host.
func parseWebsiteURL(text string) (string, error) {
	if !strings.Contains(text, "://") {
		text = "https://" + text
	}
	address, err := url.Parse(text)
	if err != nil || address.Scheme != "https" || address.User != nil || !strings.Contains(address.Hostname(), ".") {
		return "", errInvalidWebsiteURL
	}
	return address.String(), nil
}
