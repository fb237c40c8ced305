import type { Page } from '@playwright/test';

import { translate } from './translate';

type TabName = 'calendar' | 'alarms' | 'summary' | 'reference' | 'more';

/** The button with exactly this name. Among several it is the last, which is that of an open sheet or dialog. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses the row or field whose name contains `text`, beside a subtitle or a value. */
export function pressRow(page: Page, text: string) {
  return page.getByRole('button', { name: text }).last().click();
}

/** Selects a segment, a chip or an option of a sheet. */
export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export function openTab(page: Page, name: TabName) {
  return page.getByRole('tab', { name: translate(`common:tabs.${name}`) }).click();
}

/** Starts on any tab. */
export async function openMoreRow(page: Page, title: string) {
  await openTab(page, 'more');
  await pressButton(page, new RegExp(`^${title}`));
}

export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
