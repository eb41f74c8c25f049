module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Bundles only the Paper components that are used.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
