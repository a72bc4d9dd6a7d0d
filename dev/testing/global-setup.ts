import { createTemporaryDatabase } from '../database/temporary-databases';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}
