const { TestEnvironment } = require("jest-environment-node");

/** Adds a `setTimeZone(name)` global: inside a test, process.env is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
