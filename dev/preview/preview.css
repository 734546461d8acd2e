/* A phone draws no focus ring around a text field, and no scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}
