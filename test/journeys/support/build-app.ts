import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { viteConfig } from '../../../dev/browser/vite-config';

/** The browser build, in a folder of its own so that runs never meet. */
export async function buildApp() {
  const folder = await mkdtemp(join(tmpdir(), 'lerem-browser-'));
  const remove = () => rm(folder, { recursive: true });
  try {
    await build(
      mergeConfig(viteConfig, { build: { outDir: folder, emptyOutDir: true } }),
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { folder, remove };
}
