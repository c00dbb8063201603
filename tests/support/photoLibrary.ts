// The phone's side of picking, redrawing and sending a photo. Import it before the app.
import { PICTURE } from './catalogue';

export const library = { allowed: true, chosen: [], saved: [], beforeSecondHalf: async () => {} };
const mockLibrary = library;

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: mockLibrary.allowed }),
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: mockLibrary.chosen.map((_, index) => ({ uri: `file:///${index}` })),
  }),
}));

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate(source) {
    let { width, height } =
      typeof source === 'string' ? mockLibrary.chosen[source.slice(8)] : source;
    const saveAsync = async ({ format }) => {
      mockLibrary.saved.push({ width, height, format });
      return { uri: 'file:///saved' };
    };
    return {
      resize: (size) => ({ width, height } = size),
      renderAsync: async () => ({ width, height, saveAsync, release() {} }),
      release() {},
    };
  },
}));

// Stands under React Native's own XMLHttpRequest, and sends what it would hand to native code.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const Emitter = jest.requireActual('react-native/Libraries/vendor/emitter/EventEmitter').default;
  const convert = jest.requireActual('react-native/Libraries/Network/convertRequestBody').default;
  const events = new Emitter();
  let requests = 0;
  async function sendRequest(method, _name, url, headers, data, _type, _updates, _limit, started) {
    const id = ++requests;
    const body = Buffer.from(convert(data).base64, 'base64');
    started(id);
    events.emit('didSendNetworkData', [id, body.length / 2, body.length]);
    await mockLibrary.beforeSecondHalf();
    try {
      const response = await fetch(url, { method, headers, body });
      events.emit('didReceiveNetworkResponse', [id, response.status, {}, url]);
      events.emit('didReceiveNetworkData', [id, await response.text()]);
      events.emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      events.emit('didCompleteNetworkResponse', [id, error.message]);
    }
  }
  return { default: Object.assign(events, { sendRequest, abortRequest() {} }) };
});

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

// Expo's fetch also reads the phone's files.
const overNetwork = globalThis.fetch;
globalThis.fetch = async (url, options) =>
  url === 'file:///saved'
    ? { arrayBuffer: async () => new Uint8Array(PICTURE).buffer }
    : overNetwork(url, options);
