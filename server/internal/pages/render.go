package pages

import (
	"errors"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"thenly/server/internal/auth"
	"thenly/server/internal/ratelimit"
)

const resentParameter = "resent"

// view is the data of a template.
type view struct {
	page
	FormError string
	// Recipient is the address that a confirmation page's code was mailed to.
	Recipient string
	IsResent  bool
	request   authorizationRequest
}

// FormatURL returns path with the authorization request's query.
func (v view) FormatURL(path string) string {
	return v.request.formatURL(path)
}

// GetCodeLifetimeMinutes returns how long a mailed code works.
func (view) GetCodeLifetimeMinutes() float64 {
	return auth.CodeLifetime.Minutes()
}

// renderPage shows page with err at the fields that it concerns, and with the submitted values
// other than passwords. It ends the handler chain.
func renderPage(c *gin.Context, page *page, err error) {
	data := view{page: *page, IsResent: c.Query(resentParameter) != "", request: getAuthorizationRequest(c)}
	if verification := getVerification(c); verification != nil {
		data.Recipient = verification.Email
	}

	status := http.StatusOK
	data.Fields = slices.Clone(page.Fields)
	for index := range data.Fields {
		field := &data.Fields[index]
		if field.Name != passwordName {
			field.Value = c.PostForm(field.Name)
		}
		if field.Error = getFieldError(err, field.Name); field.Error != "" && status == http.StatusOK {
			field.HasFocus = true
			status = http.StatusUnprocessableEntity
		}
	}
	if err != nil && status == http.StatusOK {
		_ = c.Error(err)
		status, data.FormError = getFormError(err)
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		c.Header("Retry-After", exceeded.FormatRetryAfter())
	}
	writeHTML(c, status, data)
}

// renderInvalidRequest shows a page without a form. It ends the handler chain.
func renderInvalidRequest(c *gin.Context, status int, reason string) {
	writeHTML(c, status, view{page: *invalidRequestPage, FormError: reason})
}

func writeHTML(c *gin.Context, status int, data view) {
	c.Render(status, render.HTML{Template: data.template, Data: data})
	c.Abort()
}
