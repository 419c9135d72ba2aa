{{define "introduction"}}First this, then that.{{end}}

{{define "content"}}
{{template "form" .}}
<a class="button button-secondary" href="{{.FormatURL "/auth/sign-up"}}">Create an account</a>
<a class="link" href="{{.FormatURL "/auth/reset"}}">Forgot your password?</a>
{{end}}
