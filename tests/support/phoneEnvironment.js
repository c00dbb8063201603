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
  }
};
