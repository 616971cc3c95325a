/** Usage: npm run screenshots -- DIRECTORY [PLAYWRIGHT_ARGUMENT...] */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Missing DIRECTORY. Usage: npm run screenshots -- DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync(
  'node_modules/.bin/playwright',
  ['test', '--grep-invert', 'journey.ts', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
