import { REST_ROTATION } from '../../src/domain/rotation';
import { createOverride, parseRotation } from '../../test/factories/calendar';
import { captureScreen } from '../support/capture-screen';
import { openTab, pressButton, selectOption, waitForText } from '../support/controls';
import { test } from '../support/fixtures';
import { launchSignedIn, openUrl, restartApp, setOnline } from '../support/phone';
import { createAccount, createDepot } from '../support/server';
import {
  acceptOffer,
  closeOffer,
  createLaunchOptions,
  createOffer,
  getNextWeekDate,
  listOffers,
  shareRotations,
} from '../support/swaps';
import { translate } from '../support/translate';

const WEDNESDAY = getNextWeekDate(3);
const THURSDAY = getNextWeekDate(4);
const FRIDAY = getNextWeekDate(5);
const SATURDAY = getNextWeekDate(6);
const SUNDAY = getNextWeekDate(7);

const PLACES = { startPlace: 'Central', endPlace: 'Central' };
const EARLY = parseRotation('05:50-13:20', { code: '105', ...PLACES });
const DAY = parseRotation('09:30-17:10', { code: '152', ...PLACES });
const LATE = parseRotation('14:10-21:30', { code: '216', ...PLACES });
const NIGHT = parseRotation('22:00-06:00', { code: '301', ...PLACES, endsNextDay: true });

async function createDepotMembers() {
  const depotName = await createDepot();
  return {
    alex: await createAccount({ name: 'Alex Morgan', depotName }),
    marta: await createAccount({ name: 'Marta Reis', depotName }),
    joao: await createAccount({ name: 'João Sousa', depotName }),
    ana: await createAccount({ name: 'Ana Teixeira', depotName }),
  };
}

test('offers', async ({ page }) => {
  const { alex, marta, joao, ana } = await createDepotMembers();
  const recipientId = alex.user.id;
  const cancelledOffer = await createOffer(ana, { date: SUNDAY, rotation: EARLY, kind: 'replacement', recipientId });
  await closeOffer(ana, cancelledOffer.id, 'cancel');
  await createOffer(joao, { date: SUNDAY, rotation: DAY, kind: 'replacement', recipientId });
  const openOffer = await createOffer(marta, { date: FRIDAY, rotation: LATE, recipientId });
  await createOffer(ana, { date: SATURDAY, rotation: NIGHT, kind: 'replacement' });
  await createOffer(joao, { date: THURSDAY, rotation: LATE });
  await launchSignedIn(page, createLaunchOptions(alex, 4));

  await openTab(page, 'more');
  await waitForText(page, translate('swaps:attentionCount', { count: 2 }));
  await captureScreen(page, 'swaps-more');

  await page.getByRole('button', { name: translate('swaps:screenTitle') }).click();
  await pressButton(page, translate('swaps:accept.label'));
  await captureScreen(page, 'swaps-confirm');
  await pressButton(page, translate('swaps:accept.confirm'));
  await waitForText(page, translate('swaps:status.accepted'));
  await captureScreen(page, 'swaps-received');

  await selectOption(page, translate('swaps:scope.depot'));
  await captureScreen(page, 'swaps-depot');

  await selectOption(page, translate('swaps:scope.received'));
  await setOnline(page, false);
  await pressButton(page, translate('swaps:accept.label'));
  await pressButton(page, translate('swaps:accept.confirm'));
  await waitForText(page, translate('swaps:pending.title'));
  await captureScreen(page, 'swaps-offline');

  await closeOffer(marta, openOffer.id, 'cancel');
  await setOnline(page, true);
  await waitForText(page, translate('swaps:failure.accept-swap'));
  await captureScreen(page, 'swaps-refused');
});

test('offering a day', async ({ page }) => {
  const { alex, marta, joao, ana } = await createDepotMembers();
  await shareRotations(marta, { [FRIDAY]: LATE });
  await shareRotations(joao, { [FRIDAY]: DAY });
  await shareRotations(ana, { [THURSDAY]: NIGHT, [FRIDAY]: REST_ROTATION });
  await launchSignedIn(page, createLaunchOptions(alex, 4));

  await openUrl(page, 'turnout://swaps');
  await waitForText(page, translate('swaps:empty.received.title'));
  await captureScreen(page, 'swaps-empty');

  await openUrl(page, `turnout://day/${FRIDAY}`);
  await pressButton(page, translate('swaps:offerThisDay'));
  await waitForText(page, translate('swaps:finder.bothRested'));
  await captureScreen(page, 'swaps-offer');

  await page.getByRole('button', { name: translate('swaps:form.recipient') }).click();
  await captureScreen(page, 'swaps-recipient');
  await page.getByRole('dialog').getByRole('radio', { name: 'MR' }).click();
  await captureScreen(page, 'swaps-offer-colleague');

  await pressButton(page, translate('swaps:form.send'));
  await waitForText(page, translate('swaps:status.open'));
  await captureScreen(page, 'swaps-sent');

  const [offer] = await listOffers(alex);
  await acceptOffer(marta, offer!.id, LATE);
  await waitForText(page, translate('swaps:status.accepted'));
  await captureScreen(page, 'swaps-sent-accepted');

  await restartApp(page);
  await openUrl(page, `turnout://day/${FRIDAY}`);
  await page.getByText(translate('swaps:status.accepted'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'swaps-day');

  await setOnline(page, false);
  await openUrl(page, `turnout://day/${WEDNESDAY}`);
  await pressButton(page, translate('swaps:offerThisDay'));
  await waitForText(page, translate('swaps:finder.unavailable'));
  await captureScreen(page, 'swaps-offer-offline');

  await selectOption(page, translate('swaps:kind.replacement'));
  await captureScreen(page, 'swaps-offer-restricted');
});

test('a swap of an edited day', async ({ page }) => {
  const { alex, marta } = await createDepotMembers();
  const offer = await createOffer(alex, { date: FRIDAY, rotation: EARLY });
  await acceptOffer(marta, offer.id, LATE);
  const overrides = [createOverride({ date: FRIDAY, rotation: DAY })];
  await launchSignedIn(page, { ...createLaunchOptions(alex, 4), overrides });

  await openUrl(page, 'turnout://swaps');
  await waitForText(page, translate('swaps:conflict.keepEdit'));
  await captureScreen(page, 'swaps-conflict');
});

test('offers that do not load', async ({ page }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(/\/api\/swaps\?/, (route) => failure.then(() => route.fulfill({ status: 500 })));
  await launchSignedIn(page);

  await openUrl(page, 'turnout://swaps');
  await captureScreen(page, 'swaps-loading');

  failRequests();
  await waitForText(page, translate('swaps:loadFailed'));
  await captureScreen(page, 'swaps-error');
});
