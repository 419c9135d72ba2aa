// Package pages serves the hosted sign-in, sign-up and password reset pages. They use no JavaScript.
package pages

import (
	"embed"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/auth"
	"thenly/server/internal/ratelimit"
)

//go:embed assets templates
var files embed.FS

var (
	formRule     = ratelimit.Rule{Name: "form", Count: 60, Period: 10 * time.Minute}
	passwordRule = ratelimit.Rule{Name: "password", Count: 10, Period: 10 * time.Minute}
	mailRule     = ratelimit.Rule{Name: "mail", Count: 20, Period: time.Hour}
)

// Handler serves the pages.
type Handler struct {
	Auth         *auth.Service
	Limiter      *ratelimit.Limiter
	RedirectURIs []string
}

// RegisterRoutes adds the pages and their assets to router.
func (h *Handler) RegisterRoutes(router gin.IRouter) {
	for _, name := range []string{"style.css", "logo.svg", "inter.woff2", "inter-license.txt"} {
		router.Group("/auth/assets", setAssetHeaders).StaticFileFS(name, "assets/"+name, http.FS(files))
	}

	group := router.Group("", setPageHeaders, rejectCrossOriginPosts(), h.readAuthorizationRequest)
	group.GET(signInPage.Path, showPage(signInPage))
	group.POST(signInPage.Path, h.handleForm(signInPage, h.signIn))
	h.registerFlow(group, signUpFlow, h.startSignUp, h.confirmSignUp)
	h.registerFlow(group, passwordResetFlow, h.startPasswordReset, h.confirmPasswordReset)
}

func showPage(page *page) gin.HandlerFunc {
	return func(c *gin.Context) { renderPage(c, page, nil) }
}

// handleForm runs submit, which redirects on success. On failure it shows the page again.
func (h *Handler) handleForm(page *page, submit func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := h.limitNetwork(c, formRule)
		if err == nil {
			err = submit(c)
		}
		if err != nil {
			renderPage(c, page, err)
		}
	}
}

func (h *Handler) limitNetwork(c *gin.Context, rule ratelimit.Rule) error {
	return h.Limiter.CountRequest(c.Request.Context(), rule, ratelimit.GetNetworkKey(c.ClientIP()))
}

func (h *Handler) signIn(c *gin.Context) error {
	email, err := auth.ParseEmail(c.PostForm(emailName))
	password := c.PostForm(passwordName)
	if password == "" {
		err = errors.Join(err, errPasswordMissing)
	}
	if err != nil {
		return err
	}
	if err := h.Limiter.CountRequest(c.Request.Context(), passwordRule, email); err != nil {
		return err
	}
	request := getAuthorizationRequest(c)
	code, err := h.Auth.SignIn(c.Request.Context(), email, password, request.Client)
	if err != nil {
		return err
	}
	request.redirectToApp(c, code)
	return nil
}
