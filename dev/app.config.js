const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

/** What Expo Go reads of the release configuration, plus the browser as a way to look at the app. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
