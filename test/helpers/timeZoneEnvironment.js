const { TestEnvironment } = require("jest-environment-node");

/** Adds `setTimeZone`. A test's own `process.env` is a copy, on which setting TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.initialTimeZone;
  }
};
