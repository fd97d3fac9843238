import fs from 'node:fs';
import path from 'node:path';

// In order of preference; the headless shell starts a page much faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH if it is set, otherwise the preferred Chromium on PATH. */
export function getChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      process.env.PATH.split(path.delimiter).map(directory =>
        path.join(directory, name),
      ),
    ).find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
