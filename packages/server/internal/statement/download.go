package statement

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"porteira/server/internal/calendar"
)

// download is a response that writes its body directly to the connection.
type download func(writer http.ResponseWriter) error

func (d download) VisitExportStatementCsvResponse(writer http.ResponseWriter) error { return d(writer) }
func (d download) VisitExportStatementOfxResponse(writer http.ResponseWriter) error { return d(writer) }

func newDownload(ctx context.Context, fileName, contentType string, writeBody func(context.Context, io.Writer) error) download {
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

func (e export) getFileName(extension string) string {
	return fmt.Sprintf("porteira_%s_%s.%s", calendar.GetDate(e.period.Start), calendar.GetDate(e.period.End).AddDays(-1), extension)
}
