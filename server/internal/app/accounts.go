package app

import (
	"thenly/server/internal/auth"
	"thenly/server/internal/jobs"
)

func (a *App) wireAccounts(publisher auth.SessionEndPublisher) error {
	a.Auth = &auth.Service{
		DB:           a.DB,
		Clock:        a.Clock,
		Secret:       []byte(a.Config.JWTSecret),
		Publisher:    publisher,
		Mail:         jobs.NewMailQueue(a.Jobs, a.MailSender),
		PasswordCost: a.PasswordCost,
	}
	return a.Jobs.Schedule("auth:delete-expired", "@hourly", a.Auth.DeleteExpiredCredentials)
}
