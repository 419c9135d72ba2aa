package pages

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/auth"
)

const (
	authorizationRequestKey = "thenly/authorization-request"
	maxStateBytes           = 512
	challengeMethod         = "S256"
)

// challengePattern matches an unpadded base64url SHA-256 digest.
var challengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

// authorizationRequest is the query that the app opened. Every link and form carries it along.
type authorizationRequest struct {
	auth.Client
	state string
}

// readAuthorizationRequest never redirects an invalid request, since its target is not trusted.
func (h *Handler) readAuthorizationRequest(c *gin.Context) {
	request := authorizationRequest{
		Client: auth.Client{RedirectURI: c.Query("redirect_uri"), CodeChallenge: c.Query("code_challenge")},
		state:  c.Query("state"),
	}
	switch {
	case !slices.Contains(h.RedirectURIs, request.RedirectURI):
		renderInvalidRequest(c, http.StatusBadRequest, "redirect_uri is not registered")
	case request.state == "" || len(request.state) > maxStateBytes:
		renderInvalidRequest(c, http.StatusBadRequest, "state is empty or too long")
	case c.Query("code_challenge_method") != challengeMethod:
		renderInvalidRequest(c, http.StatusBadRequest, "code_challenge_method is not S256")
	case !challengePattern.MatchString(request.CodeChallenge):
		renderInvalidRequest(c, http.StatusBadRequest, "code_challenge is not a base64url SHA-256 digest")
	default:
		c.Set(authorizationRequestKey, request)
		setContentSecurityPolicy(c, "'self' "+getPolicySource(request.RedirectURI))
	}
}

func getAuthorizationRequest(c *gin.Context) authorizationRequest {
	request, _ := c.Value(authorizationRequestKey).(authorizationRequest)
	return request
}

func (r authorizationRequest) formatURL(path string) string {
	return path + "?" + url.Values{
		"redirect_uri":          {r.RedirectURI},
		"state":                 {r.state},
		"code_challenge":        {r.CodeChallenge},
		"code_challenge_method": {challengeMethod},
	}.Encode()
}

func (r authorizationRequest) redirectToApp(c *gin.Context, code string) {
	c.Redirect(http.StatusSeeOther, r.RedirectURI+"?"+url.Values{"code": {code}, "state": {r.state}}.Encode())
}
