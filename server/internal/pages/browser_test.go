package pages_test

import (
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

const (
	email        = "mia@thenly.example"
	unknownEmail = "leo@thenly.example"
	password     = "first password"
	redirectURI  = "app.thenly:/auth"
	state        = `a b&c="d"`
)

var (
	codeVerifier = oauth2.GenerateVerifier()
	credentials  = url.Values{"email": {email}, "password": {password}}
)

// startServer runs a server that has one account, with email and password.
func startServer(t *testing.T, options ...apptest.Option) (*apptest.Server, *model.User) {
	t.Helper()
	server := apptest.Start(t, options...)
	passwordHash, err := server.Auth.HashPassword(password)
	require.NoError(t, err)
	user := model.NewUser(email, passwordHash, server.Clock.Now())
	require.NoError(t, server.DB.Create(user).Error)
	return server, user
}

// browser keeps cookies and follows redirects within the server.
type browser struct {
	t      *testing.T
	server *apptest.Server
	client *http.Client
	query  url.Values
	header http.Header
}

type response struct {
	status int
	header http.Header
	html   string
}

func openBrowser(t *testing.T, server *apptest.Server) *browser {
	t.Helper()
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	client := &http.Client{Jar: jar, CheckRedirect: func(request *http.Request, _ []*http.Request) error {
		if !strings.HasPrefix(request.URL.String(), server.URL+"/") {
			return http.ErrUseLastResponse
		}
		return nil
	}}
	return &browser{
		t: t, server: server, client: client,
		header: http.Header{"Origin": {server.URL}, "Content-Type": {"application/x-www-form-urlencoded"}},
		query: url.Values{
			"redirect_uri":          {redirectURI},
			"state":                 {state},
			"code_challenge":        {oauth2.S256ChallengeFromVerifier(codeVerifier)},
			"code_challenge_method": {"S256"},
		},
	}
}

func (b *browser) getPage(path string) response {
	return b.sendRequest(http.MethodGet, path, nil)
}

func (b *browser) submitForm(path string, form url.Values) response {
	return b.sendRequest(http.MethodPost, path, form)
}

func (b *browser) sendRequest(method, path string, form url.Values) response {
	request, err := http.NewRequestWithContext(b.t.Context(), method, b.server.URL+path+"?"+b.query.Encode(), strings.NewReader(form.Encode()))
	require.NoError(b.t, err)
	request.Header = b.header.Clone()
	result, err := b.client.Do(request)
	require.NoError(b.t, err)
	defer func() { require.NoError(b.t, result.Body.Close()) }()
	body, err := io.ReadAll(result.Body)
	require.NoError(b.t, err)
	return response{status: result.StatusCode, header: result.Header, html: string(body)}
}

// waitForCode returns the code in the mail with the given index among those to address.
func (b *browser) waitForCode(address string, index int) string {
	inbox := b.server.Inbox
	require.Eventually(b.t, func() bool { return len(inbox.GetMessages(address)) > index }, testenv.Timeout, testenv.PollInterval)
	return regexp.MustCompile(`\d{6}`).FindString(inbox.GetMessages(address)[index].Text)
}

// exchangeRedirect does what the app does with the redirect that ends a flow.
func (b *browser) exchangeRedirect(redirect response) api.Session {
	require.Equal(b.t, http.StatusSeeOther, redirect.status, redirect.html)
	target, rawQuery, _ := strings.Cut(redirect.header.Get("Location"), "?")
	require.Equal(b.t, redirectURI, target)
	query, err := url.ParseQuery(rawQuery)
	require.NoError(b.t, err)
	require.Equal(b.t, state, query.Get("state"))

	request := api.SessionRequest{Code: query.Get("code"), CodeVerifier: codeVerifier, RedirectURI: redirectURI}
	return apptest.DecodeJSON[api.Session](b.t, b.server.SendJSON(b.t, http.MethodPost, "/auth/session", "", request), http.StatusOK)
}

func (r response) getFieldError(name string) string {
	match := regexp.MustCompile(`id="` + name + `-message" class="field-error"[^>]*>([^<]*)`).FindStringSubmatch(r.html)
	if match == nil {
		return ""
	}
	return match[1]
}
