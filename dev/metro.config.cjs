module.exports = require('../scripts/metro.cjs').createMetroConfig(__dirname);
