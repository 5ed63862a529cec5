import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { PROJECT_ROOT } from './reactNativeCli';
import type { ReleaseBundle } from './releaseBundle';

/** One entry of the app's Licences screen. */
interface LicenseNotice {
  name: string;
  license: string;
  /** Hermes stores equal strings once, and most licences share their paragraphs. */
  paragraphs: string[];
}

interface PackageManifest {
  name: string;
  license?: string;
  licenses?: { type: string }[];
  repository?: string | { url: string };
}

const LICENSE_DIRECTORY = path.join(PROJECT_ROOT, 'assets/licenses');

export const NOTICES_PATH = path.join(LICENSE_DIRECTORY, 'notices.json');

/** What ships without an npm package of its own: name, licence, text file. */
const ASSET_LICENSES = [
  ['M PLUS Rounded 1c', 'OFL-1.1', 'm-plus-rounded-1c.txt'],
  ['Fluent Emoji', 'MIT', 'fluent-emoji.txt'],
  ['Material Design Icons', 'Apache-2.0', 'material-design-icons.txt'],
] as const;

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function readParagraphs(directory: string, fileName: string): string[] {
  return readFileSync(path.join(directory, fileName), 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

function readPackageNotice(packageDirectory: string): LicenseNotice {
  const directory = path.join(PROJECT_ROOT, packageDirectory);
  const manifest: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const { name, repository } = manifest;
  const license = manifest.license ?? manifest.licenses?.[0]?.type;
  if (!license) {
    throw new Error(`${packageDirectory}/package.json declares no license`);
  }
  const paragraphs = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap(fileName => readParagraphs(directory, fileName));
  // Some packages keep the text only in their repository.
  if (paragraphs.length === 0) {
    const source = typeof repository === 'object' ? repository.url : repository;
    paragraphs.push(
      `Licensed under ${license}.`,
      source?.replace('git+', '') ?? name,
    );
  }
  return { name, license, paragraphs };
}

/** Covers the assets, each bundled package, and each dependency, whose native code ships. */
export function buildNoticesJson(bundles: readonly ReleaseBundle[]): string {
  const sourcePaths = bundles.flatMap(bundle => bundle.sourcePaths);
  const packageDirectories = new Set([
    ...sourcePaths.flatMap(
      source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
    ),
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ]);
  const notices: LicenseNotice[] = [
    ...ASSET_LICENSES.map(([name, license, fileName]) => ({
      name,
      license,
      paragraphs: readParagraphs(LICENSE_DIRECTORY, fileName),
    })),
    ...[...packageDirectories].sort().map(readPackageNotice),
  ];
  // A package can be bundled in two versions.
  const noticeByName = new Map(notices.map(notice => [notice.name, notice]));
  return `${JSON.stringify([...noticeByName.values()], null, 2)}\n`;
}
