const TRANSFORMED_PACKAGES = "phosphor-react-native|nativewind|";

/** @param {"ios" | "android"} platform */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Logic has no platform branches, so only the screen and device tests run on both presets.
  const testMatch =
    platform === "ios" ? ["**/*.test.ts?(x)"] : ["**/*.test.tsx", "**/src/device/*.test.ts"];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "apps/mobile",
    roots: ["<rootDir>", "<rootDir>/../../dev"],
    testMatch,
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          ...preset.transform["\\.[jt]sx?$"][1],
          configFile: require.resolve("./apps/mobile/babel.config.js"),
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}`),
    ),
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/../../dev/$1" },
    setupFilesAfterEnv: ["<rootDir>/../../dev/testing/setupJest.js"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first screen test of a file compiles every route.
  testTimeout: 120_000,
};
