module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    overrides: [
      // expo-router asks for all of react-native-web at once. This way only the parts that it uses are run.
      {
        test: (file) => /react-native-web.dist.index\.js$/.test(file),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
    env: { production: { plugins: ['react-native-paper/babel'] }, test: { plugins: ['dynamic-import-node'] } },
  };
};
