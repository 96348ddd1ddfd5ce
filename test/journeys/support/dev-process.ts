import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** `npm run dev` on free ports, in a process group of its own as in a terminal. */
export function runDev(settings: Record<string, string> = {}) {
  const child = spawn('npm', ['run', 'dev', '--silent'], {
    cwd: ROOT,
    detached: true,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      DATABASE_URL: '',
      HOST: '',
      PORT: '0',
      PAGE_PORT: '0',
      ...settings,
    },
  });
  let output = '';
  let running = true;
  const ended = once(child, 'close').then(([code]) => {
    running = false;
    return { code: code as number | null, output };
  });
  const signal = (name: NodeJS.Signals) => {
    if (running) {
      process.kill(-child.pid!, name);
    }
    return ended;
  };
  onTestFinished(async () => {
    await signal('SIGKILL');
  });

  const address = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const url = /Lerem is ready at (\S+)\n/.exec(output)?.[1];
        if (url) {
          resolve(url);
        }
      });
    }
  });

  return {
    ended,
    output: () => output,
    pressCtrlC: () => signal('SIGINT'),
    ready: () =>
      Promise.race([
        address,
        ended.then(() => Promise.reject(new Error(output))),
      ]),
  };
}
