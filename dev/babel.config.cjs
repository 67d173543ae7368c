module.exports = { extends: "../babel.config.cjs" };
