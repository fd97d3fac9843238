const {testEnvironment} = require('jest-expo/jest-preset');

const PresetEnvironment = require(testEnvironment);

/**
 * Adds the global setTimeZone(timeZone); undefined restores the system zone. A test's
 * process.env is a copy, so only code outside the sandbox can change the zone of Date.
 */
class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    const systemTimeZone = process.env.TZ;

    this.global.setTimeZone = (timeZone = systemTimeZone) => {
      if (timeZone === undefined) {
        delete process.env.TZ;
      } else {
        process.env.TZ = timeZone;
      }
    };
  }
}

module.exports = TimeZoneEnvironment;
