import { program } from 'commander';

import { UsageError } from '../errors.js';
import { buildRoutingGraph } from '../services/routing/graphBuilder.js';
import { printLine, resolveArgumentPath, runCommand } from './command.js';

async function runBuild(osmFile: string): Promise<void> {
  // Not loadConfig: a build machine needs no DATABASE_URL.
  const dataDirectory = process.env.ROUTING_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new UsageError(
      'ROUTING_DATA_DIRECTORY is not set; expected the output directory of the graph',
    );
  }
  const osmPath = resolveArgumentPath(osmFile);
  const graphPath = await buildRoutingGraph(osmPath, dataDirectory);
  printLine(`Built ${graphPath}. The server loads it at start.`);
}

await program
  .name('npm run routing:build --')
  .description('Build the routing graph into ROUTING_DATA_DIRECTORY.')
  .argument('<osm-file>', 'an OpenStreetMap extract, .osm.pbf or .osm')
  .action((osmFile: string) => runCommand(() => runBuild(osmFile)))
  .parseAsync();
