const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Times are shown in Athens on every phone, so the tests run in another zone.
process.env.TZ = "America/New_York";

const esmPackages = ["supercluster", "kdbush", "@shopify/flash-list"];

const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  modulePathIgnorePatterns: ["<rootDir>/build"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The react-native export condition selects .mjs files, which the preset does not transform.
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${esmPackages.join("|")}|`),
  ),
});

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  projects: [
    createProject("ios", ["**/*.test.{ts,tsx}"]),
    // Only screens and phone adapters depend on the platform.
    createProject("android", ["**/*.test.tsx", "**/device/**/*.test.ts"]),
  ],
};
