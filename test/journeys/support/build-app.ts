import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { viteConfig } from '../../../dev/browser/vite-config';

const RELEASE = {
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  oxc: { jsx: { development: false } },
};

/** The browser build, in a folder of its own so that runs never meet. */
export async function buildApp({ release = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'lerem-browser-'));
  const remove = () => rm(folder, { recursive: true });
  try {
    await build(
      mergeConfig(viteConfig, {
        ...(release && RELEASE),
        build: { outDir: folder, emptyOutDir: true },
      }),
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { folder, remove };
}
