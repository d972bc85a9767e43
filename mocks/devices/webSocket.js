// By path, since the package's name leads to a stub outside Node.
module.exports = require('../../node_modules/ws/index.js');
