module.exports = require('../plotside-mobile/babel.config.js');
