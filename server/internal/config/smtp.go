package config

// SMTP holds the mail settings, which only the production entry point needs.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}
