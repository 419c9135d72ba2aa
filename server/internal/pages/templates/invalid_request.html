{{define "introduction"}}This link can’t sign you in. Close this page, open Thenly and tap <strong>Sign&nbsp;in</strong>.{{end}}

{{define "content"}}<p class="caption">Details: {{.FormError}}.</p>{{end}}
