import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';
import { applyMigrations } from '../../src/database/migrations';
import { createScratchDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

async function buildWorkers(apiDirectory: string): Promise<void> {
  await promisify(execFile)('npx', ['webpack', '--config-name', 'workers'], { cwd: apiDirectory });
}

/** Builds the child processes' entries, and migrates one database, which each test file clones. */
export default async function setup(project: TestProject) {
  await buildWorkers(project.config.root);
  const template = await createScratchDatabase();
  try {
    await applyMigrations(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabase', template.name);
  return template.drop;
}
