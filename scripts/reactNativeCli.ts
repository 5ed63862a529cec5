import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const NATIVE_PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof NATIVE_PLATFORMS)[number];

/** Returns the command's standard output; throws on a non-zero exit code. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}
