const { expo } = require('../app.json');

/** The release configuration, plus the browser as a way to look at the app. */
module.exports = { ...expo, platforms: ['ios', 'android', 'web'], plugins: [] };
