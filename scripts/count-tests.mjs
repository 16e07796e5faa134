// Prints the results of the last `npm test`, Jest's and Playwright's together.
import { existsSync, readFileSync } from 'node:fs';

const read = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});

const {
  numPassedTests = 0,
  numFailedTests = 0,
  numRuntimeErrorTestSuites = 0,
} = read('reports/unit.json');
const { expected = 0, unexpected = 0 } = read('reports/browser.json').stats ?? {};

console.log(
  `${numPassedTests + expected} passed, ${numFailedTests + numRuntimeErrorTestSuites + unexpected} failed`,
);
