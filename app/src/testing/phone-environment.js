const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const http = require('node:http');

// A kept socket can be closed by the server while Babel blocks the loop, and fail its next call.
http.globalAgent = new http.Agent({ keepAlive: false });

let canvasKit;

/** React Native's environment with a real Skia, so that tests can look at pixels. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Skia and mediabunny must agree on this symbol, which the sandbox lacks.
    this.global.Symbol.dispose ??= Symbol.dispose;
    canvasKit ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKit;
  }
};
