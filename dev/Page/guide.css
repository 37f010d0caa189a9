#root[data-view='frame'],
#root[data-view='guide'] {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(8px, 6vw, 96px);
  height: auto;
  min-height: 100%;
}

.guide {
  max-width: 420px;
  padding: 24px;
  color: var(--muted);
  font-size: 17px;
  line-height: 1.5;
}

.guide h1 {
  margin: 0;
  color: var(--text);
  font-size: 44px;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.guide-caption {
  margin: 0;
  color: var(--accent);
  font-size: 15px;
  font-weight: 700;
}

.guide ol {
  display: grid;
  gap: 10px;
  margin: 24px 0 28px;
  padding-left: 24px;
  color: var(--text);
  font-size: 16px;
}

.guide li::marker {
  color: var(--accent);
  font-weight: 700;
}

.guide-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.guide-actions button {
  flex: 1 1 auto;
  min-height: 48px;
  padding: 0 14px;
  border: 2px solid var(--accent);
  border-radius: 8px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}

.guide-actions button:first-child {
  border-color: #085ca7;
  background: #085ca7;
  color: #fff;
}

.guide-actions button:active {
  opacity: 0.75;
}

.guide-hint {
  font-size: 15px;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: clamp(480px, 100vh - 76px, 844px);
  padding: 28px 11px 24px;
  border-radius: 44px;
  background: #0b0d10;
  box-shadow:
    0 0 0 2px #4a525c,
    0 28px 60px rgb(8 30 56 / 32%);
}

/* The earpiece and the home bar. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  height: 5px;
  border-radius: 3px;
  background: #39404a;
  translate: -50%;
}

.phone::before {
  top: 12px;
  width: 56px;
}

.phone::after {
  bottom: 10px;
  width: 120px;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 20px;
  background: var(--page);
}

/* A framed window that is then narrowed shows the app alone. */
@media (max-width: 700px) {
  [data-view='frame'] .guide,
  .phone::before,
  .phone::after {
    display: none;
  }

  .phone,
  .phone iframe {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
  }
}
