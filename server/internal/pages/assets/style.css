@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

/* The colours are those of the app's theme. */
:root {
  --background: #f7f8fa;
  --surface: #ffffff;
  --border: #edeef1;
  --input-border: #8590a2;
  --text: #12151a;
  --text-muted: #636d81;
  --primary: #1f7a7c;
  --on-primary: #ffffff;
  --primary-soft: #e7f6f6;
  --danger: #b42318;
  --danger-soft: #fef3f2;
  --shadow: #10182812;
  --gap: 12px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1115;
    --surface: #171b21;
    --border: #262c35;
    --input-border: #626d7d;
    --text: #f2f4f7;
    --text-muted: #98a2b3;
    --primary: #5cc8ca;
    --on-primary: #06282a;
    --primary-soft: #12302f;
    --danger: #fda29b;
    --danger-soft: #3a1714;
    --shadow: #00000040;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
}

main {
  max-width: 26.5rem;
  margin: 0 auto;
  padding: 48px 16px 24px;
}

main:not(:has(form)) {
  align-content: center;
  min-height: 85vh;
}

header {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding-bottom: var(--gap);
  text-align: center;
  text-wrap: balance;
}

header img {
  margin-bottom: var(--gap);
}

header p {
  color: var(--text-muted);
  font-size: 1rem;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  letter-spacing: -0.027em;
  line-height: 1.2;
}

strong {
  display: inline-block;
  color: var(--text);
  font-weight: 600;
}

.card {
  display: grid;
  gap: var(--gap);
  margin-bottom: 4px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 4px 14px var(--shadow);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused field whose text is smaller. */
  font-size: 1rem;
  appearance: none;
}

.field input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field input[name='code'] {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.3em;
  line-height: 1.25;
  text-align: center;
}

.field p,
.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field .field-error {
  color: var(--danger);
  font-weight: 600;
}

.caption {
  text-align: center;
  text-wrap: balance;
}

.banner,
.terms {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--primary-soft);
  font-size: 0.875rem;
}

.banner {
  color: var(--primary);
  font-weight: 600;
}

.banner-error {
  background: var(--danger-soft);
  color: var(--danger);
}

.terms h2 {
  color: var(--primary);
  font-size: 0.9375rem;
}

.button,
.link {
  display: grid;
  place-items: center;
  color: var(--primary);
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 150ms;
}

.button {
  min-height: 54px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 700;
}

.button-secondary {
  background: var(--primary-soft);
  color: var(--primary);
}

.link {
  justify-self: center;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  font-weight: 600;
}

:is(.button, .link):active {
  opacity: 0.7;
}

:is(.button, .link):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

@media (max-height: 680px) {
  :root {
    --gap: 8px;
  }

  main {
    padding-block: 16px;
  }

  header {
    gap: 2px;
  }

  header img {
    width: 44px;
    height: 44px;
  }

  h1 {
    font-size: 1.5rem;
  }

  header p {
    font-size: 0.9375rem;
  }
}
