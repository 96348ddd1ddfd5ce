import type { TestProject } from 'vitest/node';
import { buildApp } from './build-app';

declare module 'vitest' {
  interface ProvidedContext {
    appFolder: string;
  }
}

export async function setup(project: TestProject) {
  const { folder, remove } = await buildApp();
  project.provide('appFolder', folder);
  return remove;
}
