import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const MAXIMUM_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the command's stdout; a nonzero exit code rejects with its stderr. */
export async function runCommand(executablePath, commandArguments) {
  const {stdout} = await promisify(execFile)(executablePath, commandArguments, {
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    maxBuffer: MAXIMUM_OUTPUT_BYTES,
  });
  return stdout;
}

export function runNodeScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [scriptPath, ...scriptArguments]);
}
