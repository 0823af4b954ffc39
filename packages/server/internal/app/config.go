package app

import (
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"

	"porteira/server/internal/auth"
)

const minSecretLength = 32

// Config is the production configuration. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL         string     `env:"DATABASE_URL,notEmpty"`
	PublicURL           url.URL    `env:"PUBLIC_URL,notEmpty"`
	SessionSecret       string     `env:"SESSION_SECRET,notEmpty"`
	DocumentSecret      string     `env:"DOCUMENT_SECRET,notEmpty"`
	DocumentDirectory   string     `env:"DOCUMENT_DIRECTORY,notEmpty"`
	RedisURL            string     `env:"REDIS_URL"`
	MetricsAddress      string     `env:"METRICS_ADDRESS"`
	FontDirectory       string     `env:"FONT_DIRECTORY"`
	SMTPURL             string     `env:"SMTP_URL"`
	MailFrom            string     `env:"MAIL_FROM"`
	FXSourceURL         string     `env:"FX_SOURCE_URL"`
	Host                string     `env:"HOST"`
	Port                string     `env:"PORT" envDefault:"8080"`
	LogLevel            slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies      []string   `env:"TRUSTED_PROXIES"`
	AppleAppIDs         []string   `env:"APPLE_APP_IDS"`
	AndroidPackage      string     `env:"ANDROID_PACKAGE" envDefault:"br.com.porteira.app"`
	AndroidFingerprints []string   `env:"ANDROID_CERT_FINGERPRINTS"`
	RateLimit           uint64     `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	StrictRateLimit     uint64     `env:"STRICT_RATE_LIMIT_PER_MINUTE" envDefault:"30"`
}

// LoadEnvFile adds the variables of a .env file, if it exists, to those already set.
func LoadEnvFile(path string) error {
	if err := godotenv.Load(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read path=%s: %w", path, err)
	}
	return nil
}

// ParseConfig reads and validates environment, a map from variable name to value.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	for name, secret := range map[string]string{"SESSION_SECRET": config.SessionSecret, "DOCUMENT_SECRET": config.DocumentSecret} {
		if len(secret) < minSecretLength {
			return Config{}, fmt.Errorf("%s has length=%d, below minLength=%d: generate one with `openssl rand -hex 32`",
				name, len(secret), minSecretLength)
		}
	}
	if config.PublicURL.Scheme != "https" && config.PublicURL.Hostname() != "localhost" {
		return Config{}, fmt.Errorf("PUBLIC_URL=%s must start with https://, which passkeys require", config.PublicURL.String())
	}
	return config, nil
}

// GetOrigin returns the scheme, host and port of PUBLIC_URL.
func (c Config) GetOrigin() string {
	return c.PublicURL.Scheme + "://" + c.PublicURL.Host
}

// GetDomain returns the passkey domain, which is the host of PUBLIC_URL.
func (c Config) GetDomain() auth.Domain {
	return auth.Domain{
		RelyingPartyID:      c.PublicURL.Hostname(),
		Origins:             []string{c.GetOrigin()},
		AppleAppIDs:         c.AppleAppIDs,
		AndroidPackage:      c.AndroidPackage,
		AndroidFingerprints: c.AndroidFingerprints,
	}
}
