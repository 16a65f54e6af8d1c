@font-face {
  font-family: Text;
  src: url("fonts/text.ttf");
}
@font-face {
  font-family: Text;
  font-weight: 600;
  src: url("fonts/strong.ttf");
}
@font-face {
  font-family: Title;
  src: url("fonts/serif.ttf");
}
@font-face {
  font-family: Mono;
  src: url("fonts/mono.ttf");
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#1f4332, #8fcfae);
  --muted: light-dark(#55625b, #a3b0a9);
  --hairline: 1px solid light-dark(#e7ebe8, #252e29);
  --outline: 1px solid light-dark(#7f8c85, #6e7b74);
  accent-color: var(--primary);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}

body {
  max-width: 1120px;
  margin: auto;
  padding: 32px 16px;
  font:
    15px / 20px Text,
    sans-serif;
  color: light-dark(#0f1412, #e8ece9);
  background: light-dark(#fff, #0a0d0b);
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 32px;
}
h1 {
  font:
    32px / 42px Title,
    serif;
  color: var(--primary);
}
main {
  display: grid;
  gap: 32px;
  align-items: start;
}
@media (min-width: 800px) {
  main {
    grid-template-columns: 400px 1fr;
  }
}
main > div,
ul {
  display: grid;
  gap: 8px;
  list-style: none;
}
strong {
  font-weight: 600;
}
code {
  font:
    12px / 22px Mono,
    monospace;
}
fieldset {
  display: flex;
  gap: 24px;
  margin-top: 16px;
  border: 0;
}
label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
}
label input {
  width: 20px;
  height: 20px;
}

.overline {
  font:
    11px / 15px Mono,
    monospace;
  letter-spacing: 1.4px;
  text-transform: uppercase;
  color: var(--muted);
}
.muted {
  font-size: 13px;
  color: var(--muted);
}
.card {
  padding: 16px;
  border: var(--hairline);
  border-radius: 12px;
}

.button {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 80px;
  min-height: 44px;
  padding: 0 16px;
  border: var(--outline);
  border-radius: 8px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: light-dark(#fff, #0d2417);
}

.chip {
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 13px;
  font-weight: 600;
  background: light-dark(#dde6ea, #16303d);
  color: light-dark(#1d4054, #b5d3e3);
}
.failed {
  background: light-dark(#f5d3d8, #43141b);
  color: light-dark(#7a0c1a, #f7b8c0);
}
.envelope {
  display: flex;
  gap: 8px;
  align-items: center;
  margin-bottom: 8px;
}
.envelope time {
  flex: none;
  margin-left: auto;
}
.body {
  margin: 4px 0 12px;
  white-space: pre-wrap;
}

#logins li {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
#logins li + li {
  padding-top: 8px;
  border-top: var(--hairline);
}
#search {
  min-height: 44px;
  padding: 0 12px;
  border: var(--outline);
  border-radius: 8px;
  background: none;
  font: inherit;
}
