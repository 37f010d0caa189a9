:root {
  --page: #eef2f7;
  --text: #121820;
  --muted: #4d5763;
  --accent: #085ca7;
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #141a22;
    --text: #eef2f7;
    --muted: #aab4c0;
    --accent: #7dbcf5;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  /* A sideways swipe must not trigger the browser's history navigation. */
  overscroll-behavior: none;
}

body {
  background: var(--page);
}

#root[data-view='app'] {
  display: flex;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

/* A phone never scrolls a clipped view; a browser does, to reveal the focus. */
#root[data-view='app'],
#root [data-testid='overlay-layer'] {
  overflow: clip;
}

/* On a phone a covered screen keeps its layout, and so its scroll position. */
#root [style*='display: none']:has(> [aria-hidden][style*='visibility']) {
  display: flex !important;
  visibility: hidden;
}

/* A phone neither lays out nor paints a screen while it is covered. */
#root [aria-hidden='true'][style*='visibility: hidden'] {
  content-visibility: hidden;
}

.launch-message {
  margin: auto;
  max-width: 420px;
  padding: 32px;
  color: var(--text);
  font-size: 17px;
  line-height: 1.45;
  text-align: center;
}

.launch-message h1 {
  font-size: 24px;
  line-height: 1.2;
}

.settings-note {
  box-sizing: border-box;
  width: min(340px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--page);
  color: var(--text);
  line-height: 1.45;
}

.settings-note::backdrop {
  background: rgb(0 0 0 / 55%);
}

.settings-note h2 {
  margin: 0;
  font-size: 20px;
}

.settings-note button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 8px;
  background: #085ca7;
  color: #fff;
  font: inherit;
  font-weight: 700;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 64px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f1f2f7, #333130);
  color: light-dark(#121820, #f2f2f2);
  font: inherit;
  font-size: 22px;
  font-weight: 600;
}

.camera-video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.camera-note {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  padding: 32px;
  background: #1b2027;
  color: #fff;
  font-size: 17px;
  text-align: center;
}

/* A multiline TextInput grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
