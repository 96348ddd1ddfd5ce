/** Every phone test runs as each platform, with that platform's files. */
const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test/phone'],
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@shopify|lucide|uuid|immer|react-redux)',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 600_000,
};
