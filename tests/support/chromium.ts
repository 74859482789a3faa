import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Missing prerequisite: Chromium. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
