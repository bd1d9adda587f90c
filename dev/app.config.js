const { expo } = require('../app.json');

// The development server builds no native project, so it takes none of the release's native settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../app/assets/icons/icon.png' },
};
