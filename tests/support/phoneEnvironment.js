const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps hold of Node's networking, which stands in for the phone's, before the presets stub it. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      Blob,
      AbortController,
      AbortSignal,
    };
    // A test's own `process.env` is a copy, which the clock does not read.
    const { timeZone: home } = Intl.DateTimeFormat().resolvedOptions();
    this.global.setTimeZone = (zone = home) => (process.env.TZ = zone);
  }
};
