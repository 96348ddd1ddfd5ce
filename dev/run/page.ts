import { once } from 'node:events';
import { createServer } from 'node:http';
import { createLogger, createServer as createVite, type Logger } from 'vite';
import { DEMO_EVENT, type DemoState } from '../browser/panel/demo-state';
import { apiProxy, viteConfig } from '../browser/vite-config';
import { PAGE_HOST, type DevSettings } from './settings';

const CUT_SOCKET = /ws proxy.*\n.*(ECONNRESET|EPIPE)/;

/** Starts compiling the page at once; `serve` opens it to the browser. */
export async function preparePage({ apiUrl, pagePort }: DevSettings) {
  const server = createServer();
  const vite = await createVite({
    ...viteConfig,
    customLogger: pageLogger(),
    server: {
      middlewareMode: { server },
      ws: { server },
      proxy: apiProxy(apiUrl),
      warmup: { clientFiles: ['index.tsx', 'phone.tsx'] },
    },
  });

  return {
    async serve(state: () => DemoState) {
      vite.ws.on(DEMO_EVENT, (_, client) => client.send(DEMO_EVENT, state()));
      server.on('request', vite.middlewares);
      await once(server.listen(pagePort, PAGE_HOST), 'listening');
    },
    publish: (state: DemoState) => vite.ws.send(DEMO_EVENT, state),
    async close() {
      server.close().closeAllConnections();
      await vite.close();
    },
  };
}

/** A reload or a change of phone cuts the app's socket, which Vite would report as a fault. */
function pageLogger(): Logger {
  const logger = createLogger(viteConfig.logLevel, { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!CUT_SOCKET.test(message)) {
        logger.error(message, options);
      }
    },
  };
}
