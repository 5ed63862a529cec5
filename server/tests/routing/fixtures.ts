import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import type { RouteRequest } from '../../src/schemas/route.js';

export const OSM_PATH = path.join(import.meta.dirname, 'oneWayBlock.osm');

/** Two points on the one-way street, 244 m apart. */
export const WEST_POINT = { lat: 43.06, lon: 141.351 };
export const EAST_POINT = { lat: 43.06, lon: 141.354 };

/** Matches any part of a test coordinate that a log could hold. */
export const COORDINATE_PATTERN = /43\.0|141\.3/;

/** Makes a child process report a processor that Valhalla has no binary for. */
export const UNSUPPORTED_PLATFORM_ENVIRONMENT = {
  NODE_OPTIONS: `--import "data:text/javascript,import os from 'node:os'; os.arch = () => 'mips';"`,
};

/** By default, a walk against the direction of the one-way street. */
export function buildRouteRequest(
  overrides: Partial<RouteRequest> = {},
): RouteRequest {
  return {
    origin: EAST_POINT,
    destination: WEST_POINT,
    mode: 'walking',
    ...overrides,
  };
}

/** Creates a directory that is removed after the calling test file. */
export async function createSuiteDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'enaga-routing-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
