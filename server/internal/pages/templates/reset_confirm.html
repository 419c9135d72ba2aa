{{define "introduction"}}{{template "recipient" .}}{{end}}

{{define "note"}}<p class="caption">Saving signs you out on your other devices.</p>{{end}}

{{define "content"}}
{{template "form" .}}
{{template "resend" .}}
<nav>
  <a class="link" href="{{.FormatURL "/auth/reset"}}">Change email</a>
  <a class="link" href="{{.FormatURL "/auth/authorize"}}">Back to sign-in</a>
</nav>
{{end}}
