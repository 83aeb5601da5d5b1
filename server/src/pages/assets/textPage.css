body {
  max-width: 44rem;
  margin-inline: auto;
  padding: 20px 16px 32px;
  line-height: 1.5;
}

header,
main,
section {
  display: grid;
  gap: 12px;
}

header {
  gap: 16px;
  margin-bottom: 24px;
}

nav {
  display: flex;
  padding: 3px;
  border-radius: 14px;
  background: var(--surface-muted);
}

nav a {
  flex: auto;
  padding: 12px 6px;
  border-radius: 11px;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-align: center;
  text-decoration: none;
}

nav a[aria-current="page"] {
  background: var(--surface-raised);
  color: var(--text);
}

section {
  padding: 20px 16px;
  border-radius: 20px;
  background: var(--surface);
}

ul {
  display: grid;
  gap: 8px;
  padding-inline-start: 20px;
}

::marker {
  color: var(--accent);
}

.summary {
  border-radius: 24px;
  background: var(--hero);
  color: var(--on-hero);
}

.summary ::marker {
  color: var(--hero-success);
}

dt {
  font-weight: 600;
}

dd {
  color: var(--text-muted);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

table {
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  padding: 10px 0;
  border-block: 1px solid var(--border);
  vertical-align: top;
}

th {
  font-weight: 600;
  text-align: start;
}

td {
  width: 45%;
  padding-inline-start: 12px;
  color: var(--text-muted);
  text-align: end;
}

footer {
  margin-top: 24px;
  text-align: center;
}
