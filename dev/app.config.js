const { expo } = require('../app.json');

// The same app, with its file paths seen from this folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

// Expo resolves a relative favicon path against the working directory, not the project root.
module.exports = { ...config, web: { ...config.web, favicon: require.resolve('./favicon.png') } };
