package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/mail/smtptest"
	"thenly/server/internal/testenv"
)

const runMainVariable = "THENLY_TEST_RUN_MAIN"

// TestMain lets the tests start this binary as the server.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// createServerCommand returns a server process in an empty directory, with only these settings.
func createServerCommand(t *testing.T, settings ...string) *exec.Cmd {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable)
	command.Dir = t.TempDir()
	command.Env = append([]string{runMainVariable + "=1"}, settings...)
	return command
}

func TestServerNamesEveryMissingSetting(t *testing.T) {
	output, err := createServerCommand(t).CombinedOutput()
	require.EqualError(t, err, "exit status 1")
	for _, name := range []string{"JWT_SECRET", "DATABASE_URL", "REDIS_URL", "SMTP_HOST", "MAIL_FROM"} {
		assert.Contains(t, string(output), name)
	}
}

func TestServerMailsACodeAndStopsOnSIGTERM(t *testing.T) {
	smtpServer := smtptest.Start(t)
	_, prefix := testenv.OpenRedis(t)
	command := createServerCommand(t,
		"HOST=127.0.0.1", "PORT=0", "JWT_SECRET="+strings.Repeat("s", 32),
		"DATABASE_URL="+testenv.CreateSchema(t), "REDIS_URL="+testenv.GetRedisURL(), "REDIS_PREFIX="+prefix,
		"SMTP_HOST="+smtpServer.Config.Host, fmt.Sprint("SMTP_PORT=", smtpServer.Config.Port),
		"SMTP_SECURITY=none", "MAIL_FROM="+smtpServer.Config.From,
	)
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	var logRecord struct{ Address string }
	for lines := bufio.NewScanner(stdout); logRecord.Address == ""; {
		require.True(t, lines.Scan(), "the server exited before it listened")
		require.NoError(t, json.Unmarshal(lines.Bytes(), &logRecord))
	}

	signUpURL := "http://" + logRecord.Address + "/auth/sign-up?redirect_uri=app.thenly:/auth&state=s" +
		"&code_challenge_method=S256&code_challenge=" + strings.Repeat("a", 43)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, signUpURL, strings.NewReader("email=mia@thenly.example&password=first+password"))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Regexp(t, `^\d{6} is your Thenly code$`, smtpServer.WaitForMessage(t).Header.Get("Subject"))

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	assert.NoError(t, command.Wait())
}

func TestServerLinksNoStandIn(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	assert.NotRegexp(t, `(?m)miniredis|^thenly/server/(dev|.*test.*)$`, string(output))
}
