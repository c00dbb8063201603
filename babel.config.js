module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Keeps the Paper components that the app never draws out of its bundles.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
