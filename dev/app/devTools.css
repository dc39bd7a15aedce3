/* The dev tools are dark in both themes, so that they are not mistaken for the app. */

.dev-tool {
  color-scheme: dark;
  box-sizing: border-box;
  display: flex;
  gap: 6px;
  padding: 4px 6px;
  background: #202124;
  color: #f1f3f4;
  font:
    14px/1.35 system-ui,
    sans-serif;
}

.dev-tool :where(button, input) {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #80868b;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}

.dev-tool button:is(:hover, :active) {
  background: #3c4043;
  cursor: pointer;
}

.dev-tool small {
  display: block;
  color: #bdc1c6;
  font-size: 13px;
}

.dev-clock {
  flex-wrap: wrap;
  justify-content: center;
  font-size: 12px;
}

.dev-clock :where(button, input) {
  min-height: 32px;
  padding: 0 6px;
}

.dev-clock input {
  flex: 1;
  min-width: 0;
  max-width: 220px;
}

.dev-clock p {
  flex-basis: 100%;
  margin: 0;
  text-align: center;
}

.dev-banner button,
.dev-chooser li button {
  min-width: 44px;
  padding: 6px 10px;
  border: none;
}

.dev-banner button:first-child,
.dev-chooser li button {
  width: 100%;
  text-align: start;
  outline-offset: -2px;
}

.dev-chooser {
  flex-direction: column;
  gap: 12px;
  width: 400px;
  max-height: 90vh;
  padding: 16px;
  border: none;
  border-radius: 16px;
}

.dev-chooser::backdrop {
  background: rgb(0 0 0 / 55%);
}

.dev-chooser h2 {
  margin: 0;
  font-size: 18px;
}

.dev-chooser ul {
  margin: 0;
  padding: 4px 0;
  overflow-y: auto;
  border-block: 1px solid #3c4043;
  list-style: none;
}

.dev-chooser :is(form, footer) {
  display: flex;
  gap: 8px;
  align-items: end;
  justify-content: space-between;
}

.dev-chooser label {
  flex: 1;
}

.dev-chooser input {
  width: 100%;
  margin-top: 4px;
}
