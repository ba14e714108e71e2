module.exports = require("@shortbell/mobile/babel.config");
