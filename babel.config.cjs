module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Keeps the Paper components that the app does not import out of the bundle.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest runs CommonJS, so `import()` has to become `require()` there.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
