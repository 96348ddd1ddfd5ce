import { fileURLToPath } from 'node:url';

/** Beside the entry points, in the source and in the build alike. */
export const MIGRATIONS_DIR = fileURLToPath(
  new URL('migrations', import.meta.url),
);
