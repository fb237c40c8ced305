import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import type { AuthResponse } from '../../src/api/generated/types.gen';
import { API_URL, SERVER_ENVIRONMENT } from './environment';

export const SEEDED_DEPOT_NAME = 'Central';
export const DEFAULT_SCHEDULE_NAME = 'Drivers A';

export const DEFAULT_ROSTER_PATH = 'dev/seed/schedules/central-drivers-a.csv';
const PASSWORD = 'correct horse';
const CODE_BATCH_SIZE = 100;

export type StaffAccount = AuthResponse & { email: string; password: string };
export type AccountOptions = { name?: string; depotName?: string };

// Starting the CLI takes about a second, so each Playwright worker issues codes in batches.
const unusedCodesByDepot = new Map<string, string[]>();

/** Runs the `turnout` CLI against the test database, and resolves to its output. File paths must be absolute. */
export async function runCli(...cliArguments: string[]) {
  const poetryArguments = ['-C', 'server', 'run', 'turnout', ...cliArguments];
  const { stdout } = await promisify(execFile)('poetry', poetryArguments, { env: SERVER_ENVIRONMENT });
  return stdout.trim();
}

/** Resolves to the parsed response, and rejects on an error status. */
export async function sendApiRequest(
  method: string,
  path: string,
  options: { token?: string; body?: unknown; headers?: Record<string, string> } = {},
) {
  const { token, body, headers } = options;
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

export function createUniqueEmail() {
  return `driver.${randomUUID().slice(0, 8)}@example.com`;
}

export async function issueActivationCode(depotName = SEEDED_DEPOT_NAME): Promise<string> {
  const code = unusedCodesByDepot.get(depotName)?.pop();
  if (code) return code;
  const output = await runCli('codes', 'issue', '--depot', depotName, '--count', String(CODE_BATCH_SIZE));
  unusedCodesByDepot.set(depotName, output.split('\n'));
  return issueActivationCode(depotName);
}

export async function importSchedule(
  depotName: string,
  scheduleName: string,
  rosterPath: string,
  ...cliOptions: string[]
) {
  await runCli('schedules', 'import', resolve(rosterPath), '--depot', depotName, '--name', scheduleName, ...cliOptions);
}

/** Creates a depot that has the default schedule and no colleagues, and resolves to its name. */
export async function createDepot(depotName = `Depot ${randomUUID().slice(0, 6)}`) {
  await runCli('depots', 'create', depotName, '--time-zone', 'Europe/Lisbon', '--country', 'PT', '--currency', 'EUR');
  await importSchedule(depotName, DEFAULT_SCHEDULE_NAME, DEFAULT_ROSTER_PATH);
  return depotName;
}

export async function createAccount({ name = 'Alex Morgan', depotName }: AccountOptions = {}): Promise<StaffAccount> {
  const credentials = { email: createUniqueEmail(), password: PASSWORD };
  const code = await issueActivationCode(depotName);
  const body = { ...credentials, code, name, deviceId: randomUUID(), deviceName: 'Pixel 8' };
  return { ...credentials, ...(await sendApiRequest('POST', '/activate', { body })) };
}
