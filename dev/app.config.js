const releaseConfig = require('../app.json');

// The release configuration, with its asset paths made relative to this directory.
const { expo } = JSON.parse(JSON.stringify(releaseConfig).replaceAll('./assets/', '../assets/'));

// Expo resolves the favicon against the working directory, so that path is absolute.
module.exports = { ...expo, web: { favicon: require.resolve(expo.web.favicon) } };
