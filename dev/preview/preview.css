/* Phones break Korean between words. */
body * {
  word-break: keep-all;
  scrollbar-width: none;
}

/* Fields draw their own focus frame. */
input,
textarea,
[role='heading'] {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores the thumb color of a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* react-native-safe-area-context reads its insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 20px !important;
}

/* A phone of this width has a notch and a home bar. */
@media (min-width: 375px) {
  body > div[style*='safe-area-inset-top'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}
