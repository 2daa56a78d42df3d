// A zone with clock changes, so that date tests mean the same on every machine.
process.env.TZ = 'Europe/London';

const esModules = [
  'kysely',
  '@exodus/bytes',
  '@noble',
  'png-js',
  'pdfkit',
  'fontkit',
  'linebreak',
  'restructure',
  'unicode-[a-z]*',
  'dfa',
  'brotli',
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
  // With a cold cache, the first test of a file also waits for Babel.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      // The libraries' builds for the phone, and not those for Node.
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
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
