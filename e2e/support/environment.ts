import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { createServerEnvironment, DEFAULT_DATABASE_URL } from '../../dev/server-environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const previewPort = Number(process.env.TURNOUT_E2E_PORT ?? 8200);
const apiPort = previewPort + 1;
const dataDirectory = `dev/.data/e2e-${previewPort}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
databaseUrl.pathname = `/turnout_e2e_${previewPort}`;

export const PREVIEW_URL = `http://127.0.0.1:${previewPort}`;
export const API_URL = `http://127.0.0.1:${apiPort}`;

export const SERVER_ENVIRONMENT = {
  ...createServerEnvironment(dataDirectory),
  DATABASE_URL: databaseUrl.href,
  BCRYPT_ROUNDS: '4',
  LOG_LEVEL: 'WARNING',
  TURNOUT_API_PORT: String(apiPort),
};

export const API_COMMAND = [
  'poetry -C server run python ../dev/server/prepare_database.py --recreate',
  `poetry -C server run uvicorn turnout.main:create_app --factory --port ${apiPort} --log-level warning`,
].join(' && ');

const viteOptions = `--host 127.0.0.1 --port ${previewPort}`;

export const PREVIEW_COMMAND =
  process.env.TURNOUT_E2E_VITE === 'dev'
    ? `npx vite ${viteOptions}`
    : `npx vite build --logLevel error && npx vite preview ${viteOptions}`;

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) => directories.map((directory) => join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return executablePath;
}
