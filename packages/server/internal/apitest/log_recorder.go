package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogRecorder keeps a server's log in memory.
type LogRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogRecorder returns a recorder that prints its error lines if the test fails.
func NewLogRecorder(t testing.TB) *LogRecorder {
	recorder := &LogRecorder{}
	t.Cleanup(func() {
		for line := range strings.Lines(recorder.String()) {
			if t.Failed() && strings.Contains(line, "ERROR") {
				t.Log(line)
			}
		}
	})
	return recorder
}

func (r *LogRecorder) Write(line []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(line)
}

func (r *LogRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}
