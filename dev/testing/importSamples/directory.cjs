// CommonJS, because Jest also loads this module and cannot evaluate `import.meta`.
/* global __dirname */
module.exports = __dirname;
