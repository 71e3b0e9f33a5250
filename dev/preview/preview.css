body {
  background: #c9cfdb;
}
#root {
  margin: 0 auto;
  max-width: 480px;
}
/* Yoga's defaults for Text: it does not shrink beside its siblings, and a long word does not widen it. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  max-width: 100%;
  min-width: 0;
}

/* A covered screen keeps its layout, as on a phone. Under `display: none` FlashList measures 0 and renders every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Text fields draw their own focus border. */
input,
textarea {
  outline: none;
}
dialog {
  border: none;
  border-radius: 12px;
  font-family: sans-serif;
  max-width: 260px;
  padding: 8px 24px 12px;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog form {
  text-align: right;
}
dialog button {
  background: none;
  border: none;
  color: #1560a8;
  font-size: 16px;
  font-weight: bold;
  padding: 12px;
}
.refresh-control {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  user-select: none;
}
