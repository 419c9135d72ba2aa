{{define "introduction"}}Your plans, on all your devices.{{end}}

{{define "note"}}
<section class="terms">
  <h2>Free for 14 days</h2>
  <p>
    Then buy once to keep editing. There is no subscription or automatic charge, and you can always view, print and
    export.
  </p>
</section>
{{end}}

{{define "content"}}
{{template "form" .}}
<a class="link" href="{{.FormatURL "/auth/authorize"}}">I already have an account</a>
{{end}}
