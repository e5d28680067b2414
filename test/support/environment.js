const { testEnvironment } = require('jest-expo/jest-preset');

const NativeEnvironment = require(testEnvironment);

/** The native preset's environment. Only code outside Jest's sandbox can change the time zone. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Europe/Berlin');
  }
};
