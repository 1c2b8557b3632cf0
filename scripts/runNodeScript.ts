import {execFileSync} from 'node:child_process';

import {REPOSITORY_ROOT} from './repository';

/** Runs a package's script in the repository root and returns its output. Throws, with the output, if it fails. */
export function runNodeScript(modulePath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...args],
    {cwd: REPOSITORY_ROOT, encoding: 'utf8', stdio: 'pipe'},
  );
}
