// Package fault_test runs the production binary and breaks what it depends on.
package fault_test

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"enedra/server/test"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory := lo.Must(os.MkdirTemp("", "enedra"))
	defer func() { lo.Must0(os.RemoveAll(outputDirectory)) }()
	binaryPath = filepath.Join(outputDirectory, "enedra")
	lo.Must0(exec.Command("go", "build", "-o", binaryPath, "../../cmd/enedra").Run())
	m.Run()
}

type serverProcess struct {
	*exec.Cmd
	url string
}

// startProcess returns once the process listens. The process is killed when t ends.
func startProcess(t *testing.T, databaseURL string, smtpServer *test.SMTPServer) serverProcess {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = append(os.Environ(),
		"DATABASE_URL="+databaseURL, "JWT_SECRET="+test.JWTSecret, "HTTP_ADDRESS=127.0.0.1:0", "WEATHER_API_URL=",
		"SMTP_HOST=127.0.0.1", "SMTP_PORT="+strconv.Itoa(smtpServer.Port), "SMTP_TLS=none", "SMTP_USERNAME=",
		"MAIL_FROM=no-reply@example.com")
	logPipe, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	firstLine, err := bufio.NewReader(logPipe).ReadBytes('\n')
	require.NoError(t, err)
	go func() { _, _ = io.Copy(io.Discard, logPipe) }()
	var logEntry struct{ Address string }
	require.NoError(t, json.Unmarshal(firstLine, &logEntry))
	require.NotEmpty(t, logEntry.Address, "first log line: %s", firstLine)
	return serverProcess{Cmd: command, url: "http://" + logEntry.Address}
}

// connectClient returns a client of p with the session of client.
func (p serverProcess) connectClient(client *test.Client) *test.Client {
	return test.NewClient(p.url, http.DefaultClient).WithSession(client.Session)
}
