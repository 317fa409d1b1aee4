// React Compiler skips a component that breaks its rules. Under Jest that is an error, so CI notices it.
const panicThreshold = process.env.NODE_ENV === 'test' ? 'all_errors' : 'none';

module.exports = {
  // zustand's ES module build reads import.meta, which a Metro bundle cannot contain.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true, 'react-compiler': { panicThreshold } }]],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
