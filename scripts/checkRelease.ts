import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildNumber, version } from '../app.json';
import { dependencies } from '../package.json';
import { buildNoticesJson, NOTICES_PATH } from './licenseNotices';
import {
  NATIVE_PLATFORMS,
  PROJECT_ROOT,
  runReactNativeCli,
  type NativePlatform,
} from './reactNativeCli';
import { buildReleaseBundle, type ReleaseBundle } from './releaseBundle';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<NativePlatform, object | null> }
  >;
}

const DEVELOPMENT_SOURCE_PATTERN = /^dev\/|node_modules\/react-native-web\//;

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(
    path.join(PROJECT_ROOT, 'node_modules', packageName),
  );
  return (
    packageName !== 'react-native' &&
    fileNames.some(name => name === 'android' || name.endsWith('.podspec'))
  );
}

function findAutolinkingErrors(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  console.log(`autolinking: ${libraryNames.length} native libraries`);

  return NATIVE_PLATFORMS.flatMap(platform =>
    libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`),
  );
}

function findVersionErrors(): string[] {
  const xcconfigPath = path.join(PROJECT_ROOT, 'ios/App.xcconfig');
  const lines = readFileSync(xcconfigPath, 'utf8').split(/\r?\n/);
  return [
    `MARKETING_VERSION = ${version}`,
    `CURRENT_PROJECT_VERSION = ${buildNumber}`,
  ]
    .filter(expectedLine => !lines.includes(expectedLine))
    .map(line => `ios/App.xcconfig differs from app.json; expected "${line}"`);
}

function findBundleErrors({
  platform,
  bytecodeSizeBytes,
  sourcePaths,
}: ReleaseBundle): string[] {
  const megabytes = (bytecodeSizeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );

  return sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `the ${platform} bundle contains ${sourcePath}`);
}

function findLicenseErrors(bundles: ReleaseBundle[]): string[] {
  const expectedJson = buildNoticesJson(bundles);
  return readFileSync(NOTICES_PATH, 'utf8') === expectedJson
    ? []
    : ['notices.json is out of date; run "npm run generate:licenses"'];
}

const bundles = NATIVE_PLATFORMS.map(buildReleaseBundle);
const errors = [
  ...findAutolinkingErrors(),
  ...findVersionErrors(),
  ...bundles.flatMap(findBundleErrors),
  ...findLicenseErrors(bundles),
];
for (const error of errors) {
  console.error(`error: ${error}`);
}
process.exitCode = errors.length > 0 ? 1 : 0;
