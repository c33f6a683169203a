/* A multiline field starts one line high and grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
