import type { Network } from '../../../src/types/device';
import { surroundings } from '../this-phone';
import { clock } from './clock';

export const API_URL = `${location.origin}/api`;

const reception = () => surroundings.get().network;

export const network: Network = {
  isConnected: () => reception() !== 'airplane',
  onChange(listener) {
    let connected = network.isConnected();
    return surroundings.watch('network', () => {
      if (connected !== network.isConnected()) {
        connected = !connected;
        listener(connected);
      }
    });
  },
};

/** A call that fails, hangs or loses its reply as the reception says. */
class RadioRequest extends XMLHttpRequest {
  private deaf = false;

  constructor() {
    super();
    // Added first, so that they run before the caller's own handlers.
    for (const type of ['readystatechange', 'load', 'loadend', 'error']) {
      this.addEventListener(type, event => {
        if (this.deaf && event.isTrusted) {
          event.stopImmediatePropagation();
        }
      });
    }
  }

  override send(body?: XMLHttpRequestBodyInit | null) {
    if (reception() === 'airplane') {
      setTimeout(() => this.end('error'));
      return;
    }
    const stopWatching = surroundings.watch('network', next => {
      this.deaf ||= next !== 'online';
      if (next === 'airplane') {
        this.end('error');
      }
    });
    this.addEventListener('loadend', stopWatching);
    if (this.timeout > 0) {
      const cancel = clock.after(this.timeout, () => this.end('timeout'));
      this.addEventListener('loadend', cancel);
      this.timeout = 0;
    }
    this.deaf = reception() !== 'online';
    if (reception() !== 'hanging') {
      super.send(body);
    }
  }

  override get status() {
    return this.deaf ? 0 : super.status;
  }

  private end(cause: 'error' | 'timeout') {
    this.deaf = true;
    this.dispatchEvent(new ProgressEvent(cause));
    this.dispatchEvent(new ProgressEvent('loadend'));
  }
}

/** A socket that carries nothing, and closes, unless the phone is online. */
class RadioSocket extends WebSocket {
  private abandoned = reception() !== 'online';

  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    this.addEventListener('open', event => {
      if (this.abandoned) {
        event.stopImmediatePropagation();
        this.close();
      }
    });
    const stopWatching = surroundings.watch('network', next => {
      if (next !== 'online') {
        this.close();
      }
    });
    this.addEventListener('close', stopWatching);
  }

  /** Waits for one that is still connecting, or the browser prints a warning. */
  override close(code?: number, reason?: string) {
    this.abandoned = true;
    if (this.readyState !== this.CONNECTING) {
      super.close(code, reason);
    }
  }
}

/** Puts the phone's radio between the page and the server. */
export function installRadio() {
  window.XMLHttpRequest = RadioRequest;
  window.WebSocket = RadioSocket;
}
