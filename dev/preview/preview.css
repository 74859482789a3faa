/* Phones break Korean between words. */
#root * {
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

/* react-native-web ignores the thumb colour of a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
