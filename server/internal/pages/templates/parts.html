{{define "form"}}
{{with .FormError}}<p class="banner banner-error" role="alert">{{.}}</p>{{end}}
{{if .IsResent}}<p class="banner" role="status">We sent another email. Use the newest code.</p>{{end}}
<form method="post" action="{{.FormatURL .Path}}" novalidate>
  {{/* Password managers save the new password under this address. */}}
  {{with .Recipient}}<input type="email" autocomplete="username" value="{{.}}" hidden />{{end}}
  <div class="card">{{range .Fields}}{{template "field" .}}{{end}}</div>
  {{block "note" .}}{{end}}
  <button class="button">{{.SubmitLabel}}</button>
</form>
{{end}}

{{define "field"}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <input
    id="{{.Name}}"
    name="{{.Name}}"
    type="{{.Type}}"
    value="{{.Value}}"
    inputmode="{{.InputMode}}"
    autocomplete="{{.Autocomplete}}"
    autocapitalize="none"
    spellcheck="false"
    aria-required="true"
    {{- if or .Error .Hint}} aria-describedby="{{.Name}}-message"{{end}}
    {{- if .Error}} aria-invalid="true"{{end}}
    {{- if .HasFocus}} autofocus{{end}}
  />
  {{if .Error}}
  <p id="{{.Name}}-message" class="field-error" role="alert">{{.Error}}</p>
  {{else if .Hint}}
  <p id="{{.Name}}-message">{{.Hint}}</p>
  {{end}}
</div>
{{end}}

{{define "recipient"}}Enter the 6-digit code we sent to <strong>{{.Recipient}}</strong>{{end}}

{{define "resend"}}
<form method="post" action="{{.FormatURL (print .Path "/resend")}}">
  <button class="button button-secondary">Send a new code</button>
</form>
<p class="caption">A code works for {{.GetCodeLifetimeMinutes}} minutes. If it hasn’t arrived, look in your spam folder.</p>
{{end}}
