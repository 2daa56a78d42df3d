/** What each folder of src/ may import besides itself. docs/architecture.md gives the reasons. */
const shared = ['domain', 'ports.ts'];
const layers = {
  domain: [],
  ui: [],
  i18n: shared,
  images: shared,
  storage: shared,
  services: shared,
  backup: [...shared, 'storage'],
  sheet: [...shared, 'i18n'],
  csv: [...shared, 'i18n'],
  state: [...shared, 'storage', 'backup', 'sheet', 'csv', 'images', 'services', 'i18n'],
  screens: [...shared, 'state', 'ui', 'i18n'],
  phone: [...shared, 'services'],
};

const behindPorts = [
  '@op-engineering/op-sqlite',
  '@react-native-async-storage',
  '@react-native-camera-roll',
  '@react-native-documents',
  'react-native-(blob-util|iap|image-picker|pdf|permissions|print|quick-base64|share)',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...Object.entries(layers).map(([layer, allowed]) =>
      forbid(
        `layer-${layer}`,
        { path: `^src/${layer}/` },
        { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})` },
      ),
    ),
    forbid('domain-has-no-react', { path: '^src/domain/' }, { path: 'node_modules/react' }),
    forbid(
      'only-the-entry-imports-phone',
      { pathNot: '^(index.js|src/phone/)' },
      { path: '^src/phone/' },
    ),
    forbid(
      'native-libraries-stay-behind-ports',
      { pathNot: '^(src/phone|dev)/' },
      { path: `node_modules/(${behindPorts.join('|')})/` },
    ),
    forbid(
      'tooling-never-ships',
      { path: '^(index.js|src/)' },
      { path: '^(dev|test|e2e|bench|scripts)/' },
    ),
    forbid('no-platform-files', {}, { path: '^(src|dev)/.*\\.(web|native|ios|android)\\.' }),
    forbid('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
