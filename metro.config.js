module.exports = require('./metro.base.config').createMetroConfig(__dirname);
