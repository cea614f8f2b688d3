import { jest } from '@jest/globals';

// Metro follows the package's `browser` field on phones too, and Jest does not.
jest.mock('tus-js-client', () => require('tus-js-client/lib.es5/browser'));

// The native halves of Expo's fetch and React Native's XMLHttpRequest and WebSocket, on Node's.

/** Sets the globals as React Native and Expo do at start-up. */
export function installNetwork() {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const expoFetch = require('expo/fetch').fetch;
  const { URL, URLSearchParams } = require('expo/src/winter/url');
  NativeModules.FileReaderModule = {};
  require('react-native/Libraries/Core/setUpXHR');
  require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
  const { Headers, Request, Response } = require('whatwg-fetch');
  Object.assign(globalThis, { fetch: expoFetch, Headers, Request, Response, URL, URLSearchParams });

  let lastRequestId = 0;
  NativeModules.Networking.sendRequest = (...given) => {
    if (given.length > 2) {
      const [method, url, id, headers, data] = given;
      return void answerRequest(id, { method, url, headers, data });
    }
    // On iOS, the native side numbers the requests.
    const [request, onId] = given;
    onId(++lastRequestId);
    void answerRequest(lastRequestId, request);
  };

  const sockets = new Map();
  Object.assign(NativeModules.WebSocketModule, {
    connect(url, _protocols, { headers }, id) {
      const emit = (event, details) => DeviceEventEmitter.emit(event, { id, ...details });
      const socket = new host.WebSocket(url, { headers })
        .on('open', () => emit('websocketOpen', { protocol: '' }))
        .on('message', (data) => emit('websocketMessage', { type: 'text', data: String(data) }))
        .on('error', ({ message }) => emit('websocketFailed', { message }))
        .on('close', (code) => emit('websocketClosed', { code, reason: '' }));
      sockets.set(id, socket);
    },
    send: (text, id) => sockets.get(id).send(text),
    close: (code, reason, id) => sockets.get(id).close(code, reason),
  });
}

async function answerRequest(id, { method, url, headers, data }) {
  const { DeviceEventEmitter } = require('react-native');
  const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
  try {
    const body = data.base64 && Buffer.from(data.base64, 'base64');
    const answer = await host.fetch(url, { method, headers, body });
    if (body) emit('didSendNetworkData', body.length, body.length);
    emit('didReceiveNetworkResponse', answer.status, Object.fromEntries(answer.headers), url);
    emit('didReceiveNetworkData', await answer.text());
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', String(error), false);
  }
}

class NativeResponse extends expo.SharedObject {
  get status() {
    return this.answer.status;
  }
  get _rawHeaders() {
    return [...this.answer.headers];
  }
  text() {
    return this.answer.text();
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }
  async start(url, { method, headers }, body) {
    this.response.answer = await host.fetch(url, { method, headers, body });
  }
  cancel() {}
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
