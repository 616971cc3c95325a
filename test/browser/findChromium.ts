import { execFileSync } from 'node:child_process';

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}
