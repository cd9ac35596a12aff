const { colors } = require('./ui/theme');

module.exports = {
  content: ['./{app,screens,ui}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
