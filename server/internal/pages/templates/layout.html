<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F8FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1115" media="(prefers-color-scheme: dark)" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="email=no, telephone=no" />
    <title>{{.Title}}</title>
    <link rel="icon" href="/auth/assets/logo.svg" />
    <link rel="preload" href="/auth/assets/inter.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="stylesheet" href="/auth/assets/style.css" />
  </head>
  <body>
    <main>
      <header>
        <img src="/auth/assets/logo.svg" alt="Thenly" width="72" height="72" />
        <h1>{{.Title}}</h1>
        <p>{{template "introduction" .}}</p>
      </header>
      {{template "content" .}}
    </main>
  </body>
</html>
