// Starts the worker when the server runs from source, since a thread inherits
// no TypeScript loader. The build has the compiled worker under this name.
import { tsImport } from 'tsx/esm/api';

export const { ready, enrollment, punch } = await tsImport(
  './face-worker.ts',
  import.meta.url,
);
