import { requireFreePort } from './ports';
import { prepareSampleGraph, seedSampleCity } from './sampleBackend';
import { SERVER_DIRECTORY } from './serverScripts';
import { startServices } from './services';
import {
  createTemporaryDatabase,
  createTemporaryDirectory,
} from './temporaryResources';

const HOST = '127.0.0.1';

interface TestEnvironment {
  previewUrl: string;
  stopServices(): Promise<void>;
}

/**
 * Starts the server on a temporary database with the sample city, and a
 * production build of the preview. The system picks free ports, unless
 * E2E_PREVIEW_PORT and E2E_SERVER_PORT name them.
 */
export async function startTestEnvironment(): Promise<TestEnvironment> {
  const databaseUrl = createTemporaryDatabase();
  seedSampleCity(databaseUrl);
  const routingDataDirectory = prepareSampleGraph();

  const [previewPort, serverPort] = await Promise.all([
    requireFreePort(Number(process.env.E2E_PREVIEW_PORT ?? 0)),
    requireFreePort(Number(process.env.E2E_SERVER_PORT ?? 0)),
  ]);
  const previewUrl = `http://${HOST}:${previewPort}`;
  const serverUrl = `http://${HOST}:${serverPort}`;
  const viteOptions = `--config dev/preview/vite.config.mts --outDir "${createTemporaryDirectory()}" --logLevel error`;

  const { stopServices } = await startServices([
    {
      name: 'server',
      command: 'node --import tsx src/main.ts',
      cwd: SERVER_DIRECTORY,
      env: {
        DATABASE_URL: databaseUrl,
        HOST,
        PORT: String(serverPort),
        ROUTING_DATA_DIRECTORY: routingDataDirectory,
        LOG_LEVEL: 'warn',
      },
      readyUrl: `${serverUrl}/health`,
    },
    {
      name: 'preview',
      command: `vite build ${viteOptions} && vite preview ${viteOptions} --host ${HOST} --port ${previewPort} --strictPort`,
      env: { SERVER_URL: serverUrl, NODE_ENV: 'production' },
      readyUrl: previewUrl,
    },
  ]);
  return { previewUrl, stopServices };
}
