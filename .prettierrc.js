module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  singleQuote: true,
  trailingComma: 'all',
  overrides: [{files: ['*.json', '*.md'], options: {printWidth: 120}}],
};
