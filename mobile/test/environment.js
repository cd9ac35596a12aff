const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Expo's preset replaces `fetch` with a stand-in, and the tests need to reach a real server.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
