{{define "introduction"}}{{template "recipient" .}}{{end}}

{{define "content"}}
{{template "form" .}}
{{template "resend" .}}
<nav>
  <a class="link" href="{{.FormatURL "/auth/sign-up"}}">Change email</a>
  <a class="link" href="{{.FormatURL "/auth/authorize"}}">Back to sign-in</a>
</nav>
{{end}}
