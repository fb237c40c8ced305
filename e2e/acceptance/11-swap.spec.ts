import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { launchSignedIn, openUrl } from '../support/phone';
import { createAccount, createDepot } from '../support/server';
import { createLaunchOptions, getNextWeekDate } from '../support/swaps';

const FRIDAY = getNextWeekDate(5);

async function expectSwappedDay(page: Page, code: string, reason: string) {
  await openUrl(page, `turnout://day/${FRIDAY}`);
  const actualCard = page.getByRole('group', { name: 'Actual' });
  await expect(actualCard).toContainText(code);
  await expect(actualCard).toContainText(reason);
}

test('both calendars show the override after one colleague offers a swap and the other accepts', async ({
  page: senderPage,
  createPhone,
}) => {
  const depotName = await createDepot();
  const sender = await createAccount({ name: 'Alex Morgan', depotName });
  const recipient = await createAccount({ name: 'Bea Silva', depotName });
  const recipientPage = await createPhone();
  // On Friday, week 4 works rotation 155 and week 2 works rotation 103.
  await launchSignedIn(senderPage, createLaunchOptions(sender, 4));
  await launchSignedIn(recipientPage, createLaunchOptions(recipient, 2));
  await openUrl(recipientPage, 'turnout://swaps');

  await openUrl(senderPage, `turnout://day/${FRIDAY}`);
  await senderPage.getByRole('button', { name: 'Offer this day' }).click();
  await senderPage.getByRole('button', { name: 'Send to, Whole depot' }).click();
  await senderPage.getByRole('radio', { name: /BS/ }).click();
  await senderPage.getByRole('button', { name: 'Send', exact: true }).click();
  await recipientPage.getByRole('group', { name: 'AM offers a swap' }).getByRole('button', { name: 'Accept' }).click();
  await recipientPage.getByRole('button', { name: 'Accept offer' }).click();

  await expectSwappedDay(senderPage, '103', 'Swap with BS');
  await expectSwappedDay(recipientPage, '155', 'Swap with AM');
});
