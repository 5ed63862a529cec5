import { requireFreePort } from './ports';
import { prepareSampleGraph, seedSampleCity } from './sampleBackend';
import { printLine, runScript } from './script';
import { startServices } from './services';

const SERVER_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

runScript(async () => {
  await Promise.all(
    [SERVER_PORT, METRO_PORT, PREVIEW_PORT].map(requireFreePort),
  );
  printLine(seedSampleCity());
  const routingDataDirectory =
    process.env.ROUTING_DATA_DIRECTORY || prepareSampleGraph();

  const { completion } = await startServices([
    {
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: {
        PORT: String(SERVER_PORT),
        ROUTING_DATA_DIRECTORY: routingDataDirectory,
      },
      readyUrl: `${SERVER_URL}/health`,
    },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
      readyUrl: `${METRO_URL}/status`,
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${PREVIEW_PORT} --strictPort`,
      env: { SERVER_URL },
      readyUrl: PREVIEW_URL,
    },
  ]);
  printLine(`
Enaga is running. Press Ctrl-C to stop it.
  Preview  ${PREVIEW_URL}
  Server   ${SERVER_URL}
  Metro    ${METRO_URL} (for "npm run android" and "npm run ios")
`);

  process.exitCode = (await completion) ? 0 : 1;
});
