package auth

import (
	"fmt"

	"thenly/server/internal/mail"
	"thenly/server/internal/model"
)

const (
	codeText = `%s

%s

The code works for %.0f minutes, on the page where you asked for it. Don't share it with anyone.

If you didn't ask for it, you can ignore this email.
`
	accountExistsText = `Someone, probably you, tried to create a Thenly account with this address. You already have one, so there is no code to enter.

Open Thenly and sign in. If you can't remember your password, choose "Forgot your password?".

If this wasn't you, you can ignore this email. Your account hasn't changed.
`
	accountMissingText = `Someone, probably you, asked to reset a Thenly password for this address. It has no account, so there is no code to enter.

You may have signed up with another address. To start with this one, open Thenly and choose "Create an account".

If this wasn't you, you can ignore this email.
`
)

// composeMessage returns the mail for a verification. It leaves the code out when the operation
// does not apply to the address.
func composeMessage(purpose model.VerificationPurpose, email, code string, hasAccount bool) (message mail.Message, hasCode bool) {
	formatCodeText := func(instruction string) string {
		return fmt.Sprintf(codeText, instruction, code, CodeLifetime.Minutes())
	}
	isSignUp := purpose == model.PurposeSignUp
	message.To = email
	switch {
	case isSignUp && hasAccount:
		message.Subject, message.Text = "You already have a Thenly account", accountExistsText
	case isSignUp:
		message.Subject, message.Text = code+" is your Thenly code", formatCodeText("Enter this code to create your Thenly account:")
	case hasAccount:
		message.Subject, message.Text = code+" is your Thenly reset code", formatCodeText("Enter this code to choose a new Thenly password:")
	default:
		message.Subject, message.Text = "There is no Thenly account for this address", accountMissingText
	}
	return message, isSignUp != hasAccount
}
