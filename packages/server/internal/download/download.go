// Package download streams a file to the client.
package download

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"
)

// Response writes its body directly to the connection.
type Response func(writer http.ResponseWriter) error

// NewResponse returns a download whose content writeBody streams.
func NewResponse(ctx context.Context, fileName, contentType string, writeBody func(context.Context, io.Writer) error) Response {
	return func(writer http.ResponseWriter) error {
		writer.Header().Set("Content-Type", contentType)
		writer.Header().Set("Content-Disposition", "attachment; filename="+fileName)
		if err := writeBody(ctx, writer); err != nil {
			return errors.Join(err, abortResponse(writer))
		}
		return nil
	}
}

// abortResponse reports a failure after status 200 was sent. An expired write deadline makes the
// server close the connection without the final chunk, which the client sees as a network error.
func abortResponse(writer http.ResponseWriter) error {
	return http.NewResponseController(writer).SetWriteDeadline(time.Unix(0, 0))
}
