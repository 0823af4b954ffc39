package auth

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// Domain names the passkey domain and the apps that may use its passkeys.
type Domain struct {
	RelyingPartyID string
	Origins        []string
	// AppleAppIDs have the form <team ID>.<bundle ID>.
	AppleAppIDs    []string
	AndroidPackage string
	// AndroidFingerprints are colon-separated SHA-256 digests of the signing certificates.
	AndroidFingerprints []string
}

func (d Domain) listAndroidOrigins() ([]string, error) {
	var origins []string
	for _, fingerprint := range d.AndroidFingerprints {
		digest, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		if err != nil || len(digest) != sha256.Size {
			return nil, fmt.Errorf("android fingerprint=%q is not 32 colon-separated hex bytes", fingerprint)
		}
		origins = append(origins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(digest))
	}
	return origins, nil
}

// RegisterWellKnownRoutes serves the files with which iOS and Android verify the domain's apps.
func (d Domain) RegisterWellKnownRoutes(router gin.IRoutes) {
	router.GET("/.well-known/apple-app-site-association", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"webcredentials": gin.H{"apps": append([]string{}, d.AppleAppIDs...)}})
	})
	router.GET("/.well-known/assetlinks.json", func(c *gin.Context) {
		c.JSON(http.StatusOK, []gin.H{{
			"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             d.AndroidPackage,
				"sha256_cert_fingerprints": append([]string{}, d.AndroidFingerprints...),
			},
		}})
	})
}
