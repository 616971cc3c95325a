import path from 'node:path';

// npm scripts, Jest and Playwright all run from the repository's root.
export const SERVER_DIRECTORY = path.resolve('server');
export const PYTHON_EXECUTABLE = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
