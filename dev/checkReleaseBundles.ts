/** Exports the iOS and Android releases, and checks their size and that they hold no dev code. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|test|server)\//;

function findProblems(platform: string): string[] {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) return [`${platform}: the export has no bytecode file`];

  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `${platform}: the bundle contains ${source}`);
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(`${platform}: bytecode is ${size} bytes; expected at most ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

execFileSync(
  'node_modules/.bin/expo',
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);
const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
