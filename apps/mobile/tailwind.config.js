const path = require("node:path");

const toColor = (name) => `rgb(var(--${name}) / <alpha-value>)`;
const toScale = (name) =>
  Object.fromEntries(
    Array.from({ length: 12 }, (_, index) => [index + 1, toColor(`${name}-${index + 1}`)]),
  );

// The values of these variables are in src/lib/theme.ts.
module.exports = {
  presets: [require("nativewind/preset")],
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  theme: {
    extend: {
      colors: {
        gray: toScale("gray"),
        accent: toScale("accent"),
        background: toColor("background"),
        card: toColor("card"),
        success: toColor("success"),
        info: toColor("info"),
        error: toColor("error"),
        packshot: toColor("packshot"),
      },
    },
  },
};
