// Package api holds the types and handler interfaces generated from openapi.yaml.
package api

//go:generate go run ./bundle ../../openapi ../../openapi.yaml
//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// The generator passes handlers the pooled *gin.Context, which is never cancelled and hides the
// request's values. This rewrite passes the request's own context instead.
//go:generate gofmt -w -r "sh.ssi.m(ctx, r) -> sh.ssi.m(ctx.Request.Context(), r)" api.gen.go
