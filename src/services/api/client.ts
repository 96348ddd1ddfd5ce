import { refreshTokens, type Tokens } from '@lerem/core/api/auth';
import type { Answer, Endpoint } from '@lerem/core/api/endpoint';
import type { FailureCode } from '../../types/failure';
import { failedWith, FailureError } from '../failure';
import type { Phone } from '../phone';
import { withDeadline } from '../timing';
import { CALL_TIMEOUT_MS, type Call } from './transport';

const DOWNLOAD_FAILURES: Record<number, FailureCode> = {
  401: 'unauthorized',
  404: 'not_found',
};

interface TokenKeeper {
  onRenewed(tokens: Tokens): Promise<void>;
  /** The server refused to renew the session. */
  onExpired(): void;
}

export type Client = ReturnType<typeof createClient>;

/**
 * Calls the API for one sign-in. It never holds another person's tokens, and
 * once closed it neither sends anything nor hands on a late answer.
 */
export function createClient(
  { device, transport }: Phone,
  firstTokens: Tokens,
  keeper: TokenKeeper,
) {
  let tokens = firstTokens;
  let renewal: Promise<void> | null = null;
  let closed = false;

  function assertOpen() {
    if (closed) {
      throw new FailureError('unauthorized');
    }
  }

  async function refresh() {
    try {
      const renewed = await transport.call(refreshTokens, {
        body: { refreshToken: tokens.refreshToken },
      });
      assertOpen();
      // Saved before use: using the new pair is what retires the old one.
      await keeper.onRenewed(renewed);
      tokens = renewed;
    } catch (error) {
      if (failedWith(error, 'unauthorized') && !closed) {
        keeper.onExpired();
      }
      throw error;
    }
  }

  /** One refresh serves every call that was refused with the same token. */
  async function renew(refusedToken: string): Promise<void> {
    assertOpen();
    if (tokens.accessToken === refusedToken) {
      renewal ??= refresh().finally(() => {
        renewal = null;
      });
      await renewal;
    }
  }

  async function authorized<T>(
    send: (headers: Record<string, string>) => Promise<T>,
    mayRenew = true,
  ): Promise<T> {
    assertOpen();
    const { accessToken } = tokens;
    try {
      const answer = await send({ Authorization: `Bearer ${accessToken}` });
      assertOpen();
      return answer;
    } catch (error) {
      if (!failedWith(error, 'unauthorized') || closed) {
        throw error;
      }
      if (!mayRenew) {
        throw new FailureError('unavailable');
      }
      await renew(accessToken);
      return authorized(send, false);
    }
  }

  return {
    renew,
    tokens: () => tokens,

    /** The time limit covers the refresh and the second try too. */
    call: <E extends Endpoint>(
      endpoint: E,
      call: Call<E>,
      timeoutMs = CALL_TIMEOUT_MS,
    ): Promise<Answer<E>> =>
      withDeadline(device.clock, timeoutMs, signal =>
        authorized(headers =>
          transport.send(endpoint, call, { signal, headers }),
        ),
      ),

    /** Saves the PDF at an API path among the device's documents. */
    downloadPdf: (path: string, name: string): Promise<void> =>
      authorized(async headers => {
        const url = device.info.apiUrl + path;
        const status = await device.documents
          .downloadPdf({ url, headers, timeoutMs: CALL_TIMEOUT_MS }, name)
          .catch(() => {
            throw new FailureError(
              device.network.isConnected() ? 'unavailable' : 'offline',
            );
          });
        if (status !== 200) {
          throw new FailureError(DOWNLOAD_FAILURES[status] ?? 'unavailable');
        }
        if (closed) {
          await device.documents.remove(name);
        }
      }),

    close() {
      closed = true;
    },
  };
}
