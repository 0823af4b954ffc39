package confirmation

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"strings"

	"github.com/google/uuid"
)

// The headers of a confirmed request.
const (
	IdempotencyKeyHeader = "Idempotency-Key"
	PasskeyHeader        = "Passkey-Confirmation"
)

type capturedRequest struct {
	idempotencyKey uuid.UUID
	digest         []byte
	passkeyHeader  string
}

type requestKey struct{}

// CaptureRequest records what a confirmation must match. body is the bytes as received, before
// validation rewrites them.
func CaptureRequest(ctx context.Context, request *http.Request, idempotencyKey uuid.UUID, body []byte) context.Context {
	bodyDigest := sha256.Sum256(body)
	return context.WithValue(ctx, requestKey{}, capturedRequest{
		idempotencyKey: idempotencyKey,
		digest:         hashRequest(request.Method, request.URL.Path, hex.EncodeToString(bodyDigest[:])),
		passkeyHeader:  request.Header.Get(PasskeyHeader),
	})
}

// getRequest panics for an operation that does not declare the Idempotency-Key parameter.
func getRequest(ctx context.Context) capturedRequest {
	return ctx.Value(requestKey{}).(capturedRequest)
}

func hashRequest(method, path, bodySHA256 string) []byte {
	digest := sha256.Sum256([]byte(method + "\n" + path + "\n" + strings.ToLower(bodySHA256)))
	return digest[:]
}
