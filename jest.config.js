const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'domain', roots: ['<rootDir>/packages'] },
    { ...nodeProject, displayName: 'integration', roots: ['<rootDir>/integration'] },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
      // Metro loads gesture handler from its source, where Babel marks the callbacks as worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@react-navigation|@?expo|@notifee|@shopify|@formatjs|standard-navigation|uuid))',
      ],
    },
  ],
};
