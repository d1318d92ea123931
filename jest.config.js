const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

/** Tests that render components or load native modules run under both phone presets. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/adapters/phone/**/*.test.ts"],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,dev,plugins,test,web}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/adapters/phone/"],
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
