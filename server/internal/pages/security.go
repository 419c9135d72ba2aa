package pages

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"
)

func setAssetHeaders(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	c.Header("X-Content-Type-Options", "nosniff")
}

func setPageHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	// With no-referrer, browsers would send the forms' Origin as "null".
	c.Header("Referrer-Policy", "same-origin")
	setContentSecurityPolicy(c, "'none'")
}

// setContentSecurityPolicy takes the sources of form-action, which browsers also apply to the
// redirect that follows a form.
func setContentSecurityPolicy(c *gin.Context, formSources string) {
	c.Header("Content-Security-Policy",
		"default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "+
			"base-uri 'none'; frame-ancestors 'none'; form-action "+formSources)
}

// getPolicySource returns the origin of a web address, or the scheme of an app's.
func getPolicySource(redirectURI string) string {
	if parsed, err := url.Parse(redirectURI); err == nil && parsed.Host != "" {
		return parsed.Scheme + "://" + parsed.Host
	}
	scheme, _, _ := strings.Cut(redirectURI, ":")
	return scheme + ":"
}

// rejectCrossOriginPosts prevents CSRF by the browser's Sec-Fetch-Site and Origin headers.
func rejectCrossOriginPosts() gin.HandlerFunc {
	protection := http.NewCrossOriginProtection()
	return func(c *gin.Context) {
		if protection.Check(c.Request) != nil {
			renderInvalidRequest(c, http.StatusForbidden, "the form was sent from another origin")
		}
	}
}
