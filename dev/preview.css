body:has(.phone-frame, .preview-status) {
  display: grid;
  place-items: center;
  color-scheme: light dark;
  background: light-dark(#e4e1d3, #0f0e0c);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 12px 48px #00000033;
}

.preview-status {
  margin: auto 32px;
  font: 16px/24px system-ui;
  text-align: center;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #303030;
  box-shadow: 0 6px 24px #00000055;
  color: #ffffff;
  font: 15px/20px system-ui;
  text-align: start;
  cursor: pointer;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its layout. Without one, a list measures every row as 0 px and renders them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
