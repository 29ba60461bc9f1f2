module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` without Node's experimental module flag.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
