import {spawnSync} from 'node:child_process';

// Usage: runPreview.js EXPO_ARGUMENTS. Runs the Expo CLI on dev/, without network access.
const {status} = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: 'dev',
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '1',
    },
  },
);
process.exitCode = status ?? 1;
