const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

/** Packages that ship untransformed source or only ES modules. */
const UNTRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@rn-primitives",
  "lucide-react-native",
  "standard-navigation",
];

/** Tests that render components or load native modules run under both phone presets. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/adapters/phone/**/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/phone-setup.tsx"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper,
    modulePathIgnorePatterns: ["<rootDir>/test/agent/"],
  };
}

// Keeps Node's fetch under the phone presets, so that screens can reach a server on loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = {
  testTimeout: 120_000,
  // On two cores every file would run in one process, which grows by gigabytes.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,dev,plugins,test,web}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/adapters/phone/"],
      setupFiles: ["<rootDir>/test/support/node-setup.ts"],
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          { caller: { name: "metro", platform: "web", isServer: true } },
        ],
      },
      moduleNameMapper,
    },
  ],
};
