import { expect, it } from 'vitest';
import { createLogger } from './logger';

it('logs an error’s message and code, and not the row that came with it', () => {
  const lines: string[] = [];
  const log = createLogger('info', { write: line => lines.push(line) });
  const cause = Object.assign(new Error('violates a check'), {
    code: '23514',
    detail: 'Failing row contains (36.190123, 44.010123).',
  });

  log.error({ err: new Error('Not stored', { cause }) });

  expect(JSON.parse(lines[0]).err.cause).toMatchObject({
    message: 'violates a check',
    code: '23514',
  });
  expect(lines[0]).not.toContain('36.19');
});
