// Runs the app's search, money, date and plural code on the Hermes VM, which
// lacks built-ins that Node and browsers provide.
import path from 'node:path';
import {runOnHermes} from '../hermes/runOnHermes';

runOnHermes(path.join(__dirname, 'hermes/runAssertions.js')).then(
  output => process.stdout.write(output),
  error => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
