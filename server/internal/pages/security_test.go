package pages_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/app"
	"thenly/server/internal/apptest"
	"thenly/server/internal/config"
)

func TestInvalidAuthorizationRequestIsNotRedirected(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	for _, test := range []struct{ parameter, value string }{
		{"redirect_uri", ""},
		{"redirect_uri", redirectURI + "/other"},
		{"redirect_uri", redirectURI + "?next=1"},
		{"redirect_uri", "app.thenly.dev:/auth"},
		{"state", ""},
		{"state", strings.Repeat("s", 513)},
		{"code_challenge", ""},
		{"code_challenge", strings.Repeat("a", 43) + "="},
		{"code_challenge_method", "plain"},
	} {
		t.Run(test.parameter, func(t *testing.T) {
			b := openBrowser(t, server)
			b.query.Set(test.parameter, test.value)
			for _, actual := range []response{b.getPage("/auth/authorize"), b.submitForm("/auth/authorize", credentials)} {
				assert.Equal(t, http.StatusBadRequest, actual.status)
				assert.Contains(t, actual.html, test.parameter)
				assert.NotContains(t, actual.html, "<form")
			}
		})
	}
}

func TestFormFromAnotherOriginIsRefused(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	for _, test := range []struct{ header, value string }{
		{"Origin", "https://other.example"},
		{"Origin", "null"},
		{"Sec-Fetch-Site", "cross-site"},
		{"Sec-Fetch-Site", "same-site"},
	} {
		b := openBrowser(t, server)
		b.header.Set(test.header, test.value)
		for _, path := range []string{"/auth/authorize", "/auth/sign-up", "/auth/reset", "/auth/reset/confirm", "/auth/reset/confirm/resend"} {
			assert.Equal(t, http.StatusForbidden, b.submitForm(path, credentials).status, "%v %s", test, path)
		}
	}
}

func TestPolicyAllowsFormsToRedirectToTheRequestingAppOnly(t *testing.T) {
	t.Parallel()
	const webURI = "https://preview.thenly.example:8443/auth.html"
	server := apptest.Start(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.RedirectURIs = []string{redirectURI, webURI} })
	for uri, expectedSources := range map[string]string{
		redirectURI:       "'self' app.thenly:",
		webURI:            "'self' https://preview.thenly.example:8443",
		"app.other:/auth": "'none'",
	} {
		b := openBrowser(t, server)
		b.query.Set("redirect_uri", uri)
		expected := "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
			"base-uri 'none'; frame-ancestors 'none'; form-action " + expectedSources
		assert.Equal(t, expected, b.getPage("/auth/authorize").header.Get("Content-Security-Policy"))
	}
}

func TestVerificationCookieIsRestricted(t *testing.T) {
	t.Parallel()
	b := openBrowser(t, apptest.Start(t))
	b.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	b.header.Set("Origin", "https://api.thenly.example")
	b.header.Set("Sec-Fetch-Site", "same-origin")
	actual := b.submitForm("/auth/reset", credentials).header.Get("Set-Cookie")
	assert.Regexp(t, `^verification=\w+; Path=/auth/reset/confirm; HttpOnly; Secure; SameSite=Lax$`, actual)
}

func TestNoPageRevealsWhetherAnEmailHasAnAccount(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	visitPages := func(address string) (pages []string) {
		b := openBrowser(t, server)
		form := url.Values{"email": {address}, "password": {"incorrect password"}, "code": {"000000"}}
		for _, path := range []string{
			"/auth/sign-up", "/auth/authorize", "/auth/sign-up/confirm", "/auth/sign-up/confirm/resend",
			"/auth/reset", "/auth/reset/confirm", "/auth/reset/confirm/resend",
		} {
			page := b.submitForm(path, form)
			page.header.Del("Date")
			pages = append(pages, strings.ReplaceAll(fmt.Sprint(page), address, "ADDRESS"))
		}
		return pages
	}
	assert.Equal(t, visitPages(email), visitPages(unknownEmail))
}

func TestPasswordAttemptsAreLimitedAcrossInstances(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)
	b := openBrowser(t, server)
	for range 10 {
		require.Equal(t, http.StatusUnprocessableEntity, b.submitForm("/auth/authorize", url.Values{"email": {email}, "password": {"incorrect"}}).status)
	}

	actual := openBrowser(t, server.StartPeer(t)).submitForm("/auth/authorize", credentials)
	assert.Equal(t, http.StatusTooManyRequests, actual.status)
	assert.Contains(t, actual.html, "Too many attempts. Try again in a minute.")
	assert.NotEmpty(t, actual.header.Get("Retry-After"))
}

func TestOneNetworkCannotMailManyAddresses(t *testing.T) {
	t.Parallel()
	b := openBrowser(t, apptest.Start(t))
	startReset := func(index int) int {
		return b.submitForm("/auth/reset", url.Values{"email": {fmt.Sprintf("user%d@thenly.example", index)}}).status
	}
	for index := range 20 {
		require.Equal(t, http.StatusOK, startReset(index))
	}
	assert.Equal(t, http.StatusTooManyRequests, startReset(20))
}
