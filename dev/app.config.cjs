const config = require('../app.config.js');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: require.resolve('../assets/favicon.png'), lang: 'en-GB' },
};
