/** Runs every test once as iOS and once as Android. */

/** Packages that ship code which Node cannot run as it is. */
const UNCOMPILED = [
  "\\.pnpm",
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "sonner-native",
];

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/native-modules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      "/lib/commonjs/.*\\.js$",
    ],
    moduleNameMapper: { "^axios$": require.resolve("axios"), "^uuid$": require.resolve("uuid") },
  })),
};
