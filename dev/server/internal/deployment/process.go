package deployment

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"time"

	"porteira/server/dev/internal/apiclient"
	"porteira/server/internal/apitest/fake"
	"porteira/server/internal/app"
)

const (
	loopbackHost   = "127.0.0.1"
	startupTimeout = 30 * time.Second
)

// Process is a running `porteira` command.
type Process struct {
	command *exec.Cmd
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(ctx context.Context) (string, error) {
	listener, err := app.Listen(ctx, loopbackHost+":0")
	if err != nil {
		return "", err
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}

// NewClient returns a signed-out client of the server on a loopback port.
func NewClient(port string) apiclient.Client {
	return apiclient.Client{BaseURL: "http://" + net.JoinHostPort(loopbackHost, port)}
}

// GetLogPath returns the file to which every process appends its log.
func (d *Deployment) GetLogPath() string {
	return filepath.Join(d.Directory, "porteira.log")
}

// StartProcess starts a subcommand with the production defaults, except for the rate limits.
func (d *Deployment) StartProcess(ctx context.Context, subcommand string, environment ...string) (*Process, error) {
	logFile, err := os.OpenFile(d.GetLogPath(), os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	command := exec.CommandContext(ctx, d.getBinaryPath(), subcommand)
	command.Dir, command.Stderr = d.Directory, logFile
	command.Env = append([]string{
		"DATABASE_URL=" + d.GetDatabaseURL(),
		"PUBLIC_URL=" + fake.AppOrigin,
		"HOST=" + loopbackHost,
		"SESSION_SECRET=" + d.secret,
		"DOCUMENT_SECRET=" + d.secret,
		"DOCUMENT_DIRECTORY=" + d.getDocumentDirectory(),
		"RATE_LIMIT_PER_MINUTE=100000000",
		"STRICT_RATE_LIMIT_PER_MINUTE=100000000",
	}, environment...)
	return &Process{command: command}, command.Start()
}

// StartServer starts `porteira serve` on port and waits until it is ready.
func (d *Deployment) StartServer(ctx context.Context, port string) (*Process, error) {
	process, err := d.StartProcess(ctx, "serve", "PORT="+port)
	if err != nil {
		return nil, err
	}
	startupCtx, cancel := context.WithTimeout(ctx, startupTimeout)
	defer cancel()
	for startupCtx.Err() == nil {
		if _, err = NewClient(port).SendRequest(startupCtx, http.MethodGet, "/healthz", nil, nil); err == nil {
			return process, nil
		}
		time.Sleep(20 * time.Millisecond)
	}
	return nil, errors.Join(fmt.Errorf("server is not ready after timeout=%s: %w", startupTimeout, err), process.Kill())
}

// Kill stops the process with no chance to clean up.
func (p *Process) Kill() error {
	if err := p.command.Process.Kill(); err != nil {
		return err
	}
	_, err := p.command.Process.Wait()
	return err
}

// ReadResidentBytes returns the memory that the process holds.
func (p *Process) ReadResidentBytes(ctx context.Context) (int, error) {
	output, err := RunCommand(ctx, "ps", "-o", "rss=", "-p", strconv.Itoa(p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	kibibytes, err := strconv.Atoi(strings.TrimSpace(output))
	return kibibytes << 10, err
}
