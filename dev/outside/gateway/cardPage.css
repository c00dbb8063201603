* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    16px/1.4 system-ui,
    sans-serif;
  background: var(--background);
  color: var(--ink);
}
main {
  display: grid;
  gap: 16px;
  max-width: 440px;
  margin: auto;
  padding: 20px;
}
header {
  padding: 20px;
  border-radius: 24px;
  background: var(--tile);
  color: var(--on-tile-muted);
}
header small {
  color: var(--gold);
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h1 {
  margin-top: 8px;
  color: var(--on-tile);
  font-size: 36px;
}
h2 {
  color: var(--muted);
  font-size: 14px;
  font-weight: 600;
}
form,
section {
  display: grid;
  gap: 12px;
}
form.card,
.closed {
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
}
label {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border-radius: 14px;
  font:
    16px system-ui,
    sans-serif;
}
input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--ink);
}
input::placeholder {
  color: var(--muted);
}
button {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
a {
  padding: 11px;
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
[role='alert'] {
  color: var(--danger);
  font-size: 14px;
}
.pair {
  display: grid;
  gap: 12px;
  grid-template-columns: 1fr 1fr;
  margin-bottom: 4px;
}
.shortcuts {
  gap: 8px;
}
.shortcuts button {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  align-content: center;
  justify-content: space-between;
  background: var(--sunken);
  color: var(--ink);
  font-size: 14px;
}
code {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
