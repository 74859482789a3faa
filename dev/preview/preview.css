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
