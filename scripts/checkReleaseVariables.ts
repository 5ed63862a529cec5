// Gradle and Xcode run this in the project root before a release build.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseReleaseVariables } from '../src/adapters/buildVariables';

// The file that react-native-config compiles into the app.
const envFilePath = process.env.ENVFILE || '.env';
const envText = existsSync(envFilePath)
  ? readFileSync(envFilePath, 'utf8')
  : '';

try {
  parseReleaseVariables({ ...parseEnv(envText) });
} catch (error) {
  // Xcode lists a line that starts with "error:" as a build error.
  console.error(
    `error: ${envFilePath} is missing or invalid for a release build; see docs/building.md`,
  );
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
