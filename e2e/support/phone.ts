import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createPhoneState, type PhoneState } from '../../dev/adapters/phone-store';
import type { AccountArrangement } from '../../dev/preview/arrange-account';
import { PHONE_STATE_KEY } from '../../dev/preview/preview';
import type { ScheduleSummary } from '../../src/api/generated/types.gen';
import { createAccount, DEFAULT_SCHEDULE_NAME, sendApiRequest, type StaffAccount } from './server';

const DEFAULT_NOW = '2026-03-04T09:41:00Z';

export const LANGUAGE = process.env.TURNOUT_E2E_LANGUAGE === 'pt' ? 'pt' : 'en';

/** `now` is the ISO 8601 instant at which the phone's clock is frozen. */
export type LaunchOptions = Partial<PhoneState> & { now?: string };

/** `anchorWeek` counts from 1. */
export type ScheduleChoice = { name?: string; anchorDate?: string; anchorWeek?: number };

export type SignedInOptions = LaunchOptions &
  Partial<Pick<AccountArrangement, 'overrides' | 'settings'>> & {
    account?: StaffAccount;
    /** Null leaves the account without a schedule. */
    schedule?: ScheduleChoice | null;
  };

async function createAssignment({ token, user }: StaffAccount, choice: ScheduleChoice) {
  const { name = DEFAULT_SCHEDULE_NAME, anchorDate = '2026-03-02', anchorWeek = 3 } = choice;
  const schedules: ScheduleSummary[] = await sendApiRequest('GET', `/schedules?depotId=${user.depot.id}`, { token });
  const schedule = schedules.find((candidate) => candidate.name === name);
  if (!schedule) throw new Error(`Depot "${user.depot.name}" has no schedule named "${name}"`);
  return {
    id: randomUUID(),
    scheduleId: schedule.id,
    scheduleName: name,
    validFrom: anchorDate,
    anchorDate,
    anchorWeekIndex: anchorWeek - 1,
    anchorVersion: schedule.version,
  };
}

/** Closes the app and opens it again. Its stored data, the clock and the network switch stay as they are. */
export async function restartApp(page: Page) {
  await page.goto('/');
  await page.waitForFunction(
    () => window.preview && window.preview.runtime.sessionStore.getState().status !== 'loading',
  );
}

/** Opens a new installation. */
export async function launchApp(page: Page, { now = DEFAULT_NOW, ...phoneState }: LaunchOptions = {}) {
  const state = createPhoneState({
    clock: { mode: 'frozen', time: Date.parse(now) },
    languageTags: [LANGUAGE === 'pt' ? 'pt-PT' : 'en-GB'],
    ...phoneState,
  });
  await page.addInitScript(
    ({ key, value }) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
    },
    { key: PHONE_STATE_KEY, value: JSON.stringify({ state, version: 0 }) },
  );
  await restartApp(page);
}

/** Opens the app signed in, by default as a new account in week 3 of the default schedule on 2 March 2026. */
export async function launchSignedIn(page: Page, options: SignedInOptions = {}) {
  const { account: existingAccount, schedule = {}, overrides = [], settings = {}, ...launchOptions } = options;
  const [account] = await Promise.all([existingAccount ?? createAccount(), launchApp(page, launchOptions)]);
  await page.evaluate((arrangement) => window.preview.arrangeAccount(arrangement), {
    authResponse: { token: account.token, user: account.user },
    assignment: schedule && (await createAssignment(account, schedule)),
    overrides,
    settings,
  });
  await restartApp(page);
  return account;
}

/** Airplane mode: the app's requests and sockets fail, while the preview's own files still load. */
export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((value) => window.preview.network.setOnline(value), isOnline);
}

/** Sets the frozen clock to an ISO 8601 instant. Due notifications show, and the app gets a foreground event. */
export function setClockTime(page: Page, instant: string) {
  return page.evaluate((value) => window.preview.clock.setTime(value), instant);
}

/** Opens a `turnout://` URL in the running app. */
export function openUrl(page: Page, url: string) {
  return page.evaluate((value) => window.preview.links.receiveUrl(value), url);
}

export function getPhoneState(page: Page) {
  return page.evaluate(() => window.preview.phoneStore.getState());
}

export function getNotificationBanner(page: Page) {
  return page.getByRole('region', { name: 'System notification' });
}
