:root {
  --background: #f4f2ed;
  --card: #fff;
  --fill: #ece9e2;
  --border: #dcd7cc;
  --text: #1b1813;
  --body-text: #4a4439;
  --secondary-text: #696254;
  --accent: #ffb224;
  --accent-fill: #ffedc2;
  --accent-text: #8a5300;
  --success: #15793b;
  --success-fill: #eaf5ec;
  --error: #c2301f;
  --serif: "Instrument Serif", Georgia, serif;
  --gutter: 20px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

@media screen {
  :root.dark {
    color-scheme: dark;
    --background: #12100d;
    --card: #221f1a;
    --fill: #2a2621;
    --border: #332e28;
    --text: #f3efe7;
    --body-text: #c4bcae;
    --secondary-text: #a39a8a;
    --accent-fill: #3a290a;
    --accent-text: #ffcb66;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-family: var(--serif);
  font-weight: 400;
  letter-spacing: -0.01em;
  line-height: 1.1;
}
h2 {
  font-size: 1.75rem;
}
strong {
  font-weight: 600;
}
img {
  display: block;
}
summary {
  cursor: pointer;
  list-style: none;
}
summary::-webkit-details-marker {
  display: none;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
footer {
  display: grid;
  gap: 16px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.multiline {
  white-space: pre-line;
}
.sprite {
  display: none;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}
