import type { TestProject } from 'vitest/node';
import { applyMigrations } from '../../src/database/migrations';
import { createScratchDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one database, which each test file clones. */
export default async function setup(project: TestProject) {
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
