package pages

import (
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/auth"
	"thenly/server/internal/model"
)

const (
	verificationCookieName = "verification"
	verificationKey        = "thenly/verification"
)

// flow is a form that mails a code, followed by the form that accepts it. A cookie ties the two
// together, so a code works only in the browser that asked for it.
type flow struct {
	purpose     model.VerificationPurpose
	startPage   *page
	confirmPage *page
}

var (
	signUpFlow        = flow{model.PurposeSignUp, signUpPage, signUpConfirmPage}
	passwordResetFlow = flow{model.PurposePasswordReset, resetPage, resetConfirmPage}
)

// step performs a form's operation and returns a verification token or an authorization code.
type step func(*gin.Context) (string, error)

func (h *Handler) registerFlow(router gin.IRouter, flow flow, start, confirm step) {
	router.GET(flow.startPage.Path, showPage(flow.startPage))
	router.POST(flow.startPage.Path, h.handleForm(flow.startPage, flow.redirectToConfirmPage(start, "")))

	group := router.Group(flow.confirmPage.Path, h.readVerification(flow))
	group.GET("", showPage(flow.confirmPage))
	group.POST("/resend", h.handleForm(flow.confirmPage, flow.redirectToConfirmPage(h.resendCode, "&"+resentParameter+"=1")))
	group.POST("", h.handleForm(flow.confirmPage, func(c *gin.Context) error {
		code, err := confirm(c)
		if err == nil {
			getAuthorizationRequest(c).redirectToApp(c, code)
		}
		return err
	}))
}

// redirectToConfirmPage answers with a redirect, so that a browser that reloads the page after a
// visit to the mail app does not ask for another code.
func (f flow) redirectToConfirmPage(mailCode step, querySuffix string) func(*gin.Context) error {
	return func(c *gin.Context) error {
		token, err := mailCode(c)
		if err != nil {
			return err
		}
		http.SetCookie(c.Writer, &http.Cookie{ //nolint:gosec // Secure follows the page's scheme.
			Name:     verificationCookieName,
			Value:    token,
			Path:     f.confirmPage.Path,
			HttpOnly: true,
			SameSite: http.SameSiteLaxMode,
			// TLS ends at the proxy, so the browser's Origin header is what tells the page's scheme.
			Secure: strings.HasPrefix(c.GetHeader("Origin"), "https:"),
		})
		c.Redirect(http.StatusSeeOther, getAuthorizationRequest(c).formatURL(f.confirmPage.Path)+querySuffix)
		return nil
	}
}

// readVerification shows the flow's first page when the cookie names no verification.
func (h *Handler) readVerification(flow flow) gin.HandlerFunc {
	return func(c *gin.Context) {
		token, _ := c.Cookie(verificationCookieName)
		verification, err := h.Auth.FindVerification(c.Request.Context(), flow.purpose, token)
		if err != nil {
			renderPage(c, flow.startPage, err)
			return
		}
		c.Set(verificationKey, verification)
	}
}

// getVerification returns nil outside a confirmation page.
func getVerification(c *gin.Context) *model.EmailVerification {
	verification, _ := c.Value(verificationKey).(*model.EmailVerification)
	return verification
}

func (h *Handler) resendCode(c *gin.Context) (string, error) {
	if err := h.limitNetwork(c, mailRule); err != nil {
		return "", err
	}
	return h.Auth.ResendCode(c.Request.Context(), getVerification(c))
}

func (h *Handler) startSignUp(c *gin.Context) (string, error) {
	email, err := auth.ParseEmail(c.PostForm(emailName))
	password := c.PostForm(passwordName)
	if err := errors.Join(err, auth.ValidatePassword(password)); err != nil {
		return "", err
	}
	if err := h.limitNetwork(c, mailRule); err != nil {
		return "", err
	}
	return h.Auth.StartSignUp(c.Request.Context(), email, password)
}

func (h *Handler) confirmSignUp(c *gin.Context) (string, error) {
	code, err := auth.ParseCode(c.PostForm(codeName))
	if err != nil {
		return "", err
	}
	return h.Auth.ConfirmSignUp(c.Request.Context(), getVerification(c), code, getAuthorizationRequest(c).Client)
}

func (h *Handler) startPasswordReset(c *gin.Context) (string, error) {
	email, err := auth.ParseEmail(c.PostForm(emailName))
	if err != nil {
		return "", err
	}
	if err := h.limitNetwork(c, mailRule); err != nil {
		return "", err
	}
	return h.Auth.StartPasswordReset(c.Request.Context(), email)
}

func (h *Handler) confirmPasswordReset(c *gin.Context) (string, error) {
	code, err := auth.ParseCode(c.PostForm(codeName))
	password := c.PostForm(passwordName)
	if err := errors.Join(err, auth.ValidatePassword(password)); err != nil {
		return "", err
	}
	return h.Auth.ConfirmPasswordReset(c.Request.Context(), getVerification(c), code, password, getAuthorizationRequest(c).Client)
}
