module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // react-native-gifted-charts throws when its gradient module loads without a native view.
      { lazyImportExportTransform: moduleName => moduleName.endsWith('/LinearGradient') },
    ],
  ],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
