{{define "introduction"}}We’ll email you a code, and you can choose a new password.{{end}}

{{define "content"}}
{{template "form" .}}
<a class="link" href="{{.FormatURL "/auth/authorize"}}">Back to sign-in</a>
{{end}}
