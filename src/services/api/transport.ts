import axios, { type AxiosResponse } from 'axios';
import {
  errorBody,
  fillPath,
  SERVER_TIME_HEADER,
  type Answer,
  type Endpoint,
  type Sent,
} from '@lerem/core/api/endpoint';
import { SECOND } from '@lerem/core/time/units';
import type { Device } from '../../types/device';
import type { FailureCode } from '../../types/failure';
import { FailureError, isErrorCode } from '../failure';
import { withDeadline } from '../timing';
import { untilOn, type Watched } from '../watched';
import { readAnswer } from './read-answer';
import type { ServerClock } from './server-clock';

export const CALL_TIMEOUT_MS = 15 * SECOND;

/** What a call sends. A `photo` is a name among the device's photos. */
export type Call<E extends Endpoint> = Sent<E> &
  (E extends { photoForm: object } ? { photo: string } : unknown);

interface Parts {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
  photoForm?: Record<string, string>;
  photo?: string;
}

export type Transport = ReturnType<typeof createTransport>;

/** Makes calls. Whatever goes wrong on the way rejects as a `FailureError`. */
export function createTransport(
  device: Device,
  serverClock: ServerClock,
  drawn: Watched<boolean>,
) {
  const { clock, network, photos } = device;
  const http = axios.create({
    baseURL: device.info.apiUrl,
    validateStatus: null,
    // The API has one format, and a shift makes 500 calls.
    headers: { Accept: false },
  });

  async function toForm(photo: string, fields: Record<string, string> = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    if (!(await photos.appendTo(form, 'photo', photo))) {
      throw new FailureError('photo_unreadable');
    }
    return form;
  }

  async function send<E extends Endpoint>(
    endpoint: E,
    call: Call<E>,
    {
      signal,
      headers,
    }: { signal: AbortSignal; headers?: Record<string, string> },
  ): Promise<Answer<E>> {
    if (!drawn.get()) {
      await untilOn(drawn);
    }
    if (!network.isConnected()) {
      throw new FailureError('offline');
    }
    const { params, query, body, photoForm, photo } = call as Parts;
    const data = photo ? await toForm(photo, photoForm) : body;
    const sentAt = clock.now();
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: fillPath(endpoint.path, params),
        params: query,
        data,
        headers: photo
          ? { ...headers, 'Content-Type': 'multipart/form-data' }
          : headers,
        signal,
      })
      .catch(() => {
        throw new FailureError('offline');
      });

    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!(serverTime > 0)) {
      throw new FailureError('unavailable');
    }
    serverClock.note(serverTime, sentAt);
    if (response.status >= 300) {
      throw new FailureError(codeOf(response));
    }
    const answer =
      endpoint.response && readAnswer(endpoint.response, response.data);
    if (!answer?.success) {
      throw new FailureError('unavailable');
    }
    return answer.data as Answer<E>;
  }

  return {
    send,
    /** A call that needs no token. */
    call: <E extends Endpoint>(endpoint: E, call: Call<E>) =>
      withDeadline(clock, CALL_TIMEOUT_MS, signal =>
        send(endpoint, call, { signal }),
      ),
  };
}

function codeOf({ status, data }: AxiosResponse<unknown>): FailureCode {
  if (status === 408) {
    return 'timeout';
  }
  const code = errorBody.safeParse(data).data?.code;
  return code !== undefined && isErrorCode(code) ? code : 'unavailable';
}
