const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

let tsx;

/** Hands the tests, as `host`, what must run outside Jest's imitation of a phone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Calls leave their time limits running, which would keep Jest from ending.
    this.global.setTimeout = (run, ms, ...args) => setTimeout(() => run(...args), ms).unref();
    tsx ??= (await import('tsx/esm/api')).register({ namespace: 'host' });
    this.global.host = {
      fetch,
      WebSocket: require('ws'),
      sqlite: await require('sql.js')(),
      import: (specifier) => tsx.import(specifier, __filename),
    };
  }
};
