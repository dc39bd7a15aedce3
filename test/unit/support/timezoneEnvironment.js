const { TestEnvironment } = require('jest-environment-node');

/** Lets a test set the device's time zone. Inside Jest's sandbox, `process.env` is only a copy. */
module.exports = class TimezoneEnvironment extends TestEnvironment {
  originalTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceTimezone = (timezone) => {
      process.env.TZ = timezone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimezone;
    await super.teardown();
  }
};
