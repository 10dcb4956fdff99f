const releaseConfig = require('../app.config');

/** The release's settings, with the browser preview and without the native build's assets. */
module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  scheme: releaseConfig.scheme,
  orientation: releaseConfig.orientation,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  icon: '../assets/images/icon.png',
  platforms: [...releaseConfig.platforms, 'web'],
  web: { output: 'single', lang: 'fr', favicon: '../assets/images/favicon.png' },
};
