const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

const createScreenProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
});

module.exports = {
  // The first screen test of a run also pays for compiling React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'lib',
      testMatch: ['<rootDir>/test/lib/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/seedProperties.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
