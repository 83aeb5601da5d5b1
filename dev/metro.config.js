module.exports = require("../client/createMetroConfig")(__dirname);
