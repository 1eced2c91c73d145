/* Keeps the app at a phone's width in a desktop window. */
body {
  background: black;
}

#root {
  max-width: 480px;
  margin: 0 auto;
}

/* A text field draws its own focus border. */
input,
textarea {
  outline: none;
}
