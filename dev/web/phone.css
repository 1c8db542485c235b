@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../../src/assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-BoldItalic;
  src: url('../../src/assets/fonts/Inter-BoldItalic.ttf');
}

body {
  margin: 0;
}

/* The app, and the sheets that react-native-web appends to the body. */
body > div {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}
body > div:empty {
  display: none;
}

/* What phones do unasked. */
body > div * {
  scrollbar-width: none;
}
body > div :is(input, textarea) {
  outline: none;
}
body > div textarea {
  field-sizing: content;
}
