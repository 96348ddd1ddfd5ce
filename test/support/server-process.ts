import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const FROM_SOURCE = [
  '--import=tsx',
  fileURLToPath(new URL('../../server/main.ts', import.meta.url)),
];

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that it has printed. */
  lines: string[];
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The production server on a free port. It rejects with the output if it cannot start. */
export function startServerProcess(
  settings: Record<string, string>,
  nodeArguments = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    // Away from the developer's own .env.
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: {
      ...process.env,
      MAIL_FROM: 'Lerem <lerem@lerem.example>',
      PUBLIC_URL: 'https://lerem.example',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exitCode = once(child, 'close').then(() => {
    process.off('exit', kill);
    return child.exitCode;
  });
  const lines: string[] = [];

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        lines.push(line);
        const url = /Lerem is listening at (http[^"]+)/.exec(line)?.[1];
        if (url && child.pid) {
          resolve({ url, pid: child.pid, lines, stop });
        }
      });
    }
    exitCode.then(
      code =>
        reject(
          new Error(`The server exited with ${code}:\n${lines.join('\n')}`),
        ),
      reject,
    );
  });
}
