import { DeviceEventEmitter, NativeModules } from 'react-native';
import { android, emitter } from './fake';
import { disk } from './files';

// React Native's own XMLHttpRequest, FormData and URL take the place of Node's,
// over a native half that makes real calls.
const node = { fetch, Blob, FormData, Headers };
let lastId = 0;

function toForm(parts: object[]) {
  const form = new node.FormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (uri) {
      const file = disk.files.get(uri.replace('file://', ''));
      form.append(fieldName, new node.Blob([file], { type }), name);
    } else {
      form.append(fieldName, string);
    }
  }
  return form;
}

async function send(id: number, { method, url, data, ...request }) {
  const emit = (event: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...values]);
  const headers = new node.Headers(request.headers);
  if (data.formData) {
    headers.delete('content-type');
  }
  const body = data.formData ? toForm(data.formData) : data.string;
  try {
    const response = await node.fetch(url, { method, headers, body });
    const text = await response.text();
    emit(
      'didReceiveNetworkResponse',
      response.status,
      Object.fromEntries(response.headers),
      url,
    );
    emit('didReceiveNetworkData', text);
    emit('didCompleteNetworkResponse', null);
  } catch (error) {
    emit('didCompleteNetworkResponse', String(error));
  }
}

NativeModules.Networking = {
  ...emitter,
  abortRequest() {},
  sendRequest: android
    ? (method, url, id, headers, data) =>
        send(id, { method, url, headers, data })
    : (request, onCreated) => {
        onCreated(++lastId);
        send(lastId, request);
      },
};

jest.requireActual('react-native/Libraries/Core/setUpXHR');
