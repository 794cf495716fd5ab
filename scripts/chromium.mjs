import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The CHROMIUM setting, then a browser on PATH, then Playwright's own. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    process.env.PATH.split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find(existsSync),
  // The chart needs WebGL, which a machine with no GPU draws in software.
  args: ['--enable-unsafe-swiftshader'],
};
