import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { normalizePath, type InlineConfig, type Plugin } from 'vite';

const here = (path: string) =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

/** Libraries ship their own `.web` files; the app has none. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const resolution = {
  extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS, '.json'],
};
const moduleTypes = { '.js': 'jsx' } as const;
const define = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env.NODE_ENV': '"development"',
  'process.env.JEST_WORKER_ID': 'undefined',
};

/** Builds or serves the app for a browser, with React's warnings on. */
export const viteConfig = {
  configFile: false,
  envDir: false,
  root: here('.'),
  mode: 'development',
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  define,
  plugins: [worklets()],
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    ...resolution,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: resolution,
      moduleTypes,
      transform: { define },
    },
  },
  build: {
    minify: false,
    target: 'esnext',
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: here('phone.html'),
      moduleTypes,
      // Libraries mark files 'use client', which means nothing here.
      checks: { moduleLevelDirective: false },
    },
  },
} satisfies InlineConfig;

/** The page calls `/api` on its own origin, so the server needs no CORS. */
export function apiProxy(apiUrl: string) {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: (path: string) => path.replace('/api', ''),
    },
  };
}

function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: `${here('../../src')}/**`,
        code: 'react-native-reanimated',
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
