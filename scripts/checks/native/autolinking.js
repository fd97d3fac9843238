import {runNodeScript} from '../commands';

const AUTOLINKING_SCRIPT = 'node_modules/expo/bin/autolinking';

async function runAutolinking(command, platform) {
  return JSON.parse(
    await runNodeScript(AUTOLINKING_SCRIPT, [
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}

/** Runs the commands that settings.gradle and the Podfile run. Only Android modules have `sourceDirectories`. */
export async function resolveLinkedModules(platform) {
  const [reactNativeConfig, expoConfig] = await Promise.all([
    runAutolinking('react-native-config', platform),
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const reactNativeModules = Object.values(reactNativeConfig.dependencies).map(
    ({name, platforms}) => ({
      name,
      sourceDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    }),
  );
  const expoModules = expoConfig.modules.map(
    ({packageName, projects = []}) => ({
      name: packageName,
      sourceDirectories: projects.map(project => project.sourceDir),
    }),
  );
  return [...reactNativeModules, ...expoModules];
}
