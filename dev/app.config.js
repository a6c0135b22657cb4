const { version } = require('../package.json');

module.exports = {
  name: 'Kuimori',
  slug: 'kuimori',
  scheme: 'kuimori',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/brand/favicon.png' },
};
