const phoneProject = require('./test/phone-project');

/** `either` does not differ by phone, and the iPhone's held refresh takes the fewest steps to play. */
const RADIO_FOLDERS = { android: 'contract,android', ios: 'contract,ios,either' };

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/logic/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    },
    ...['android', 'ios'].flatMap((platform) => [
      {
        displayName: `${platform} radio`,
        preset: `jest-expo/${platform}`,
        testMatch: [`<rootDir>/test/radio/{${RADIO_FOLDERS[platform]}}/*.test.ts`],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
        sandboxInjectedGlobals: ['Math'],
        modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
      },
      phoneProject(platform),
    ]),
  ],
};
