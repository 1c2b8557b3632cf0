module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  singleQuote: true,
  trailingComma: 'all',
  plugins: ['@trivago/prettier-plugin-sort-imports'],
  importOrder: ['^@(gilnoon)?/(.*)$', '^[./]'],
  importOrderSeparation: true,
  importOrderSideEffects: false,
};
