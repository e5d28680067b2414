const { expo } = require('../app.json');

// The same app, with its file paths seen from this folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

// Expo takes a favicon only from inside the project.
module.exports = { ...config, web: { ...config.web, favicon: './favicon.png' } };
