/* deletionPage.ts defines the colour variables from the app's palette. */
@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('delete/title.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
h1,
h2,
button,
.brand {
  font-family: Manrope, system-ui, sans-serif;
  font-weight: 700;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.35;
}
h2 {
  font-size: 1rem;
}
p {
  color: var(--muted);
}
a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 8px;
  color: var(--primary);
  font-weight: 600;
  text-align: center;
  text-underline-offset: 4px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
}
header svg {
  width: 40px;
  height: 40px;
}
.brand {
  flex: 1;
  font-size: 1.125rem;
}
main,
form {
  display: grid;
  gap: 12px;
}
form {
  margin-top: 8px;
}
.card {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.row {
  display: flex;
  gap: 12px;
  padding: 16px;
  font-size: 0.9375rem;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.icon {
  flex: none;
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 12px;
  background: var(--moneyInSoft);
  fill: none;
  stroke: var(--moneyIn);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon.delete {
  background: var(--moneyOutSoft);
  stroke: var(--moneyOut);
}
.result {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px 24px;
  text-align: center;
}
.result .icon {
  width: 72px;
  height: 72px;
  padding: 18px;
  border-radius: 50%;
}
.field {
  display: grid;
  gap: 6px;
}
label {
  font-size: 0.9375rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
}
input {
  border: 1px solid var(--muted);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1.125rem;
  letter-spacing: 0.04em;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
#error {
  color: var(--error);
  font-size: 0.9375rem;
}
button {
  border: 0;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1rem;
  cursor: pointer;
}
button:active,
a:active {
  opacity: 0.75;
}
button.destructive {
  background: var(--error);
}
