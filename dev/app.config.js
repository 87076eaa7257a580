const appConfig = require("../app.config");

module.exports = { ...appConfig, platforms: ["web"], web: { favicon: appConfig.icon } };
