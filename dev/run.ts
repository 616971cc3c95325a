/**
 * Starts the development stack; Ctrl-C stops all of it.
 *
 * --live     uses the real Open Food Facts and tax portal instead of the stubs
 * --no-expo  starts the backend only
 *
 * Arguments after `--` go to `expo start`.
 */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { PYTHON_EXECUTABLE, SERVER_DIRECTORY } from './serverPaths';

const LIVE_ENVIRONMENT = {
  EXPO_PUBLIC_OPEN_FOOD_FACTS_URL: 'https://world.openfoodfacts.org',
  PORTAL_URL: 'https://www.sefaz.mt.gov.br/nfce/consultanfce',
};

function loadEnvironment(isLive: boolean) {
  // A variable keeps its first value: the shell's, then .env's, then the default.
  for (const file of ['.env', '.env.example'].filter(existsSync)) process.loadEnvFile(file);
  Object.assign(process.env, isLive && LIVE_ENVIRONMENT, {
    EXPO_PUBLIC_API_PORT: process.env.API_PORT,
    EXPO_PUBLIC_STUB_PORT: process.env.STUB_PORT,
    // Metro cannot serve lazy chunks from node_modules, which lies outside the dev/ project.
    EXPO_NO_METRO_LAZY: '1',
    PYTHONUNBUFFERED: '1',
  });
}

function prepareBackend() {
  if (!existsSync(PYTHON_EXECUTABLE)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_EXECUTABLE, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

async function startBackendProcesses() {
  // An ES module that breaks when tsx converts a static import to CommonJS.
  const { concurrently } = await import('concurrently');
  const runModule = `"${PYTHON_EXECUTABLE}" -m`;
  // All interfaces, so that a phone on the same network reaches the API; hence no debugger.
  const flaskOptions = `--host 0.0.0.0 --port ${process.env.API_PORT} --reload --no-debugger`;
  const commands = [
    { name: 'api', command: `${runModule} flask --app dev.app:create_dev_app run ${flaskOptions}` },
    {
      name: 'jobs',
      command: `${runModule} celery --quiet --app dev.worker:celery_app worker --beat --concurrency 2`,
    },
    { name: 'stubs', command: `${runModule} dev.stubs` },
  ];
  return concurrently(commands, {
    cwd: SERVER_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
}

async function runDevelopmentStack() {
  const { values: options, positionals: expoArguments } = parseArgs({
    options: { live: { type: 'boolean', default: false }, 'no-expo': { type: 'boolean' } },
    allowPositionals: true,
  });
  loadEnvironment(options.live);
  prepareBackend();

  const backend = await startBackendProcesses();
  // Expo needs the terminal itself for its QR code and keyboard commands.
  const expo = options['no-expo']
    ? undefined
    : spawn('node_modules/.bin/expo', ['start', 'dev', ...expoArguments], { stdio: 'inherit' });
  expo?.once('exit', () => backend.commands.forEach((command) => command.kill('SIGINT')));

  await backend.result.catch(() => (process.exitCode = 1));
  expo?.kill();
}

void runDevelopmentStack();
