html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
/* The app draws its own focus border, as it does on a phone. */
input {
  outline: none;
}
/* A phone keeps the layout of a covered screen. Without it, a list there renders every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* Gives Text the defaults of a phone's layout engine, so that it overflows here if it would there. */
:where(#root [dir]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
.bundling,
.workbench {
  color: #1b1f24;
  font:
    15px/1.4 Inter-Regular,
    sans-serif;
}
.bundling {
  margin: auto;
}
.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #ebe8e1;
}
.workbench iframe {
  max-height: calc(100vh - 40px);
  border: 8px solid #1b1f24;
  border-radius: 28px;
  background: #fbf9f5;
  box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
}
.controls {
  display: grid;
  gap: 10px;
  width: 400px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.controls header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}
.controls img {
  width: 48px;
  border-radius: 12px;
}
.controls section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 14px;
  background: #fff;
}
.controls :is(h1, h2, output) {
  margin: 0;
  color: #17406d;
  font:
    16px Manrope-Bold,
    sans-serif;
}
.controls :is(h1, output) {
  font-size: 22px;
}
.controls output {
  margin-right: 4px;
  letter-spacing: 3px;
  user-select: all;
}
.controls :is(p, label, th) {
  margin: 0;
  color: #5a636e;
  font-size: 13px;
  font-weight: normal;
  text-align: left;
}
.controls .warning {
  padding: 10px 12px;
  border-radius: 10px;
  background: #fdf1d3;
  color: #755000;
  overflow-wrap: anywhere;
}
.controls table {
  border-spacing: 0 4px;
}
.controls code {
  padding: 2px 6px;
  border-radius: 6px;
  background: #f2efe9;
  color: #1b1f24;
  font-size: 13px;
  white-space: nowrap;
  user-select: all;
}
.controls .row {
  display: flex;
  gap: 8px;
}
.controls .row > * {
  flex-grow: 1;
}
.controls label {
  display: grid;
  gap: 4px;
}
.controls :is(button, select) {
  height: 40px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: #e6eef7;
  color: #17406d;
  font:
    14px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.controls button:hover {
  background: #d3e0f0;
}
.controls button[aria-pressed='true'] {
  background: #17406d;
  color: #fff;
}
.controls button:disabled {
  opacity: 0.5;
  cursor: progress;
}
.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 600px;
  margin-bottom: 0;
  padding: 20px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.system-sheet h2 {
  margin: 0;
  font-size: 18px;
}
.system-sheet button {
  width: 100%;
  min-height: 48px;
  font: inherit;
}

/* Metro picks Platform.select's "native" branch on the web, which gives sortable rows iOS's shadow. */
[style*='drop-shadow'] {
  box-shadow: none !important;
}
