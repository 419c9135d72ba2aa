package pages

import (
	"fmt"
	"html/template"

	"thenly/server/internal/auth"
)

// Names of the form fields.
const (
	emailName    = "email"
	passwordName = "password"
	codeName     = "code"
)

type field struct {
	Name         string
	Label        string
	Type         string
	InputMode    string
	Autocomplete string
	Hint         string

	Value    string
	Error    string
	HasFocus bool
}

type page struct {
	Path        string
	Title       string
	SubmitLabel string
	Fields      []field
	template    *template.Template
}

var (
	emailField    = field{Name: emailName, Label: "Email", Type: "email", InputMode: "email", Autocomplete: "username"}
	passwordField = field{Name: passwordName, Label: "Password", Type: "password", InputMode: "text", Autocomplete: "current-password"}
	codeField     = field{Name: codeName, Label: "Code", Type: "text", InputMode: "numeric", Autocomplete: "one-time-code"}

	signInPage = &page{
		Path:        "/auth/authorize",
		Title:       "Sign in to Thenly",
		SubmitLabel: "Sign in",
		Fields:      []field{emailField, passwordField},
		template:    parseTemplate("sign_in.html"),
	}
	signUpPage = &page{
		Path:        "/auth/sign-up",
		Title:       "Create an account",
		SubmitLabel: "Create account",
		Fields:      []field{emailField, createNewPasswordField("Password")},
		template:    parseTemplate("sign_up.html"),
	}
	signUpConfirmPage = &page{
		Path:        "/auth/sign-up/confirm",
		Title:       "Check your email",
		SubmitLabel: "Confirm and start trial",
		Fields:      []field{codeField},
		template:    parseTemplate("sign_up_confirm.html"),
	}
	resetPage = &page{
		Path:        "/auth/reset",
		Title:       "Reset password",
		SubmitLabel: "Send code",
		Fields:      []field{emailField},
		template:    parseTemplate("reset.html"),
	}
	resetConfirmPage = &page{
		Path:        "/auth/reset/confirm",
		Title:       "Check your email",
		SubmitLabel: "Save and sign in",
		Fields:      []field{codeField, createNewPasswordField("New password")},
		template:    parseTemplate("reset_confirm.html"),
	}
	invalidRequestPage = &page{
		Title:    "Start from the app",
		template: parseTemplate("invalid_request.html"),
	}
)

func createNewPasswordField(label string) field {
	newField := passwordField
	newField.Label = label
	newField.Autocomplete = "new-password"
	newField.Hint = fmt.Sprintf("At least %d characters", auth.MinPasswordLength)
	return newField
}

func parseTemplate(name string) *template.Template {
	return template.Must(template.ParseFS(files, "templates/layout.html", "templates/parts.html", "templates/"+name))
}
