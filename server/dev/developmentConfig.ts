import { loadConfig, type Config } from '../src/config.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/enaga_dev';

/** Loads the configuration, with the default login if DATABASE_URL is unset. */
export function loadDevelopmentConfig(): Config {
  return loadConfig({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
}
