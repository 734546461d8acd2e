/*
 * URLs are relative to the concatenated styles.css, at the assets root. The fonts are preloaded.
 * If one is late, the system font stays, so that the layout does not shift.
 */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: optional;
  src: url("fonts/inter-regular.woff2") format("woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: optional;
  src: url("fonts/inter-semibold.woff2") format("woff2");
}
@font-face {
  font-family: "Instrument Serif";
  font-display: optional;
  src: url("fonts/instrument-serif.woff2") format("woff2");
}
