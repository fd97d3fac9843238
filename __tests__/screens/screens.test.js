// The suites share one test file, because Jest loads and JIT-compiles the app again for every file.
// To run one of them: npm run test:app -- -t budget.suite
import fs from 'node:fs';
import '../support/renderApp';

// Node's default instead of Jest's 100: in development, React captures a stack for every element.
Error.stackTraceLimit = 10;

const suiteFileNames = fs
  .readdirSync(__dirname)
  .filter(fileName => fileName.endsWith('.suite.jsx'));

describe.each(suiteFileNames)('%s', fileName => {
  require(`./${fileName}`);
});
