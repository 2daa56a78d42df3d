// A zone with clock changes, so that date tests mean the same on every machine.
process.env.TZ = 'Europe/London';

const esModules = [
  'kysely',
  '@exodus/bytes',
  '@noble',
  'png-js',
  'fontkit',
  'linebreak',
  'restructure',
  'unicode-[a-z]*',
  'dfa',
  'tiny-inflate',
  'uuid',
];
const nativeModules = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];
const allBut = (names) => [`node_modules/(?!(.*/node_modules/)?(${names.join('|')})/)`];
const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: allBut(esModules),
      setupFilesAfterEnv: ['<rootDir>/test/cleanUp.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transformIgnorePatterns: allBut([...esModules, ...nativeModules]),
      setupFilesAfterEnv: ['<rootDir>/test/cleanUp.ts', '<rootDir>/test/uiLibraries.js'],
    },
  ],
};
