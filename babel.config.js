/** pdfkit reads `import.meta`, which Hermes cannot compile, only to find files that we never use. */
const removeImportMeta = ({ types }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    removeImportMeta,
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, where import() has to become require(). Metro handles it by itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
