module.exports = {
  // zustand's ES module build reads import.meta, which a Metro bundle cannot contain.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
