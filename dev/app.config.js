const path = require('node:path');
const { getConfig } = require('expo/config');

const appRoot = path.join(__dirname, '..');
const { name, slug, scheme, version, userInterfaceStyle } = getConfig(appRoot).exp;

/** Serves the dev entry to a development build of the app, and to a browser. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'tr', favicon: '../assets/logo.png' },
};
