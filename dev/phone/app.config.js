const mobileConfig = require("@flankline/mobile/app.config.js");

module.exports = { ...mobileConfig, name: "Flankline dev" };
