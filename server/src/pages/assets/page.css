/* The base of every page. themeCss.ts defines the colour variables. */

@font-face {
  font-family: "Bricolage Grotesque";
  font-weight: 700;
  font-display: swap;
  src: url("?asset=BricolageGrotesque_700Bold.ttf");
}

@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url("?asset=Figtree_400Regular.ttf");
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url("?asset=Figtree_600SemiBold.ttf");
}

:root {
  --display-font: "Bricolage Grotesque", system-ui, sans-serif;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font: 700 1.75rem/1.2 var(--display-font);
  letter-spacing: -0.02em;
}

h2,
.wordmark {
  font: 700 1.1875rem/1.25 var(--display-font);
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
  font-weight: 600;
}

.wordmark {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 10px;
}

.logo {
  width: 26px;
  height: 26px;
}

.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

.muted {
  color: var(--text-muted);
}

.small {
  font-size: 0.875rem;
}
