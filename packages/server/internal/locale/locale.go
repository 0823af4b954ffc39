// Package locale translates the text that customers and staff read. Its catalogue is the files
// messages/<feature>.<language>.json.
package locale

import (
	"context"
	"embed"
	"io/fs"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Language is a supported language tag.
type Language string

// The supported languages.
const (
	English    Language = "en"
	Portuguese Language = "pt-BR"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	localizers = mustLoadLocalizers()
	matcher    = language.NewMatcher([]language.Tag{language.English, language.BrazilianPortuguese})
)

func mustLoadLocalizers() map[Language]*i18n.Localizer {
	bundle := i18n.NewBundle(language.English)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(err)
		}
	}
	return map[Language]*i18n.Localizer{
		English:    i18n.NewLocalizer(bundle, string(English)),
		Portuguese: i18n.NewLocalizer(bundle, string(Portuguese)),
	}
}

// MatchLanguage returns the supported language closest to an Accept-Language value.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return []Language{English, Portuguese}[index]
}

type languageKey struct{}

// WithLanguage returns a context that carries the reader's language.
func WithLanguage(ctx context.Context, readerLanguage Language) context.Context {
	return context.WithValue(ctx, languageKey{}, readerLanguage)
}

// GetLanguage returns the language of ctx, or English.
func GetLanguage(ctx context.Context) Language {
	if readerLanguage, ok := ctx.Value(languageKey{}).(Language); ok {
		return readerLanguage
	}
	return English
}
