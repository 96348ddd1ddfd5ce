import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The program that CHROMIUM_PATH names, or else the one on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = COMMANDS.flatMap(command =>
    PATH.split(delimiter).map(folder => join(folder, command)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...onPath, ...MACOS_APPS];
  const found = candidates.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Install it (Debian: `sudo apt install chromium`; macOS: `brew install --cask google-chrome`), or set CHROMIUM_PATH to the program.',
    );
  }
  return found;
}
