// Checks android/ and ios/ as far as is possible without their SDKs.
import {androidChecks} from './native/androidChecks';
import {resolveLinkedModules} from './native/autolinking';
import {iosChecks} from './native/iosChecks';
import {libraryChecks} from './native/libraryChecks';

const CHECKS_BY_GROUP = {
  Libraries: libraryChecks,
  Android: androidChecks,
  iOS: iosChecks,
};

async function checkNativeProjects() {
  const [androidModules, iosModules] = await Promise.all(
    ['android', 'ios'].map(resolveLinkedModules),
  );
  for (const [groupName, checks] of Object.entries(CHECKS_BY_GROUP)) {
    for (const [checkName, runCheck] of Object.entries(checks)) {
      try {
        await runCheck({androidModules, iosModules});
        console.log(`pass  ${groupName}: ${checkName}`);
      } catch (error) {
        console.error(`FAIL  ${groupName}: ${checkName}\n${error.message}`);
        process.exitCode = 1;
      }
    }
  }
}

checkNativeProjects();
