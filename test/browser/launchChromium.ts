import {type Browser, chromium} from 'playwright-core';
import which from 'which';

import {UserError} from '../../server/src/UserError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the executable at CHROMIUM_PATH, else the one on PATH. */
export function requireChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new UserError(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // The map needs WebGL, which a machine without a GPU gets only from the software renderer.
  return chromium.launch({
    executablePath: requireChromiumPath(),
    args: ['--enable-unsafe-swiftshader'],
  });
}
