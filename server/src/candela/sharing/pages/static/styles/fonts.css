/* The server replaces each URL with the font itself. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("../fonts/inter-regular.woff2") format("woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("../fonts/inter-semibold.woff2") format("woff2");
}
@font-face {
  font-family: "Instrument Serif";
  src: url("../fonts/instrument-serif.woff2") format("woff2");
}
