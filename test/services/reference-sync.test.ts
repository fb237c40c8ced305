import { refreshTimetable } from '../../src/services/reference-sync';
import type { Account } from '../../src/state/account';
import { selectTrainSummaries, selectTrainTrips } from '../../src/storage/timetable';
import { createNightTrip, createTrip } from '../factories/timetable';
import { openTestAccount, restartTestAccount } from '../support/open-test-account';

function getPublicationId(account: Account) {
  return account.timetableStore.getState().publication.id;
}

async function listTrainNumbers(account: Account) {
  const trains = await selectTrainSummaries(account.deviceDatabase, getPublicationId(account));
  return trains.map((train) => train.trainNumber);
}

async function downloadTimetable() {
  const testAccount = await openTestAccount();
  testAccount.platform.server.reference.publishTimetable([createTrip()], [createNightTrip()]);
  await refreshTimetable(testAccount.account);
  return testAccount;
}

/** Publishes trains 1 and 2 on two pages, and replaces the response for the second page once. */
function publishWithFaultyPage(platform, respond: (response: Response) => Promise<Response>) {
  platform.server.reference.publishTimetable([createTrip({ trainNumber: '1' })], [createTrip({ trainNumber: '2' })]);
  const { fetch } = platform.network;
  jest
    .spyOn(platform.network, 'fetch')
    .mockImplementationOnce(fetch)
    .mockImplementationOnce(async (url, init) => respond(await fetch(url, init)));
}

const FAULTS = {
  'a lost connection': () => Promise.reject(new Error('Connection lost')),
  'a malformed page': async () => new Response('{"trips":'),
  'a page without its trips': async (response) => Response.json({ ...(await response.json()), trips: [] }),
};

test('the trips of every page are available after a restart', async () => {
  const { account } = await restartTestAccount(await downloadTimetable());

  const trips = await selectTrainTrips(account.deviceDatabase, getPublicationId(account), ['4412', '529']);

  expect(trips).toEqual(expect.arrayContaining([createTrip(), createNightTrip()]));
});

test('an unchanged timetable takes one request', async () => {
  const { account, platform } = await downloadTimetable();
  const fetch = jest.spyOn(platform.network, 'fetch');

  await refreshTimetable(account);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each(Object.entries(FAULTS))('%s keeps the previous timetable', async (_name, respond) => {
  const { account, platform } = await downloadTimetable();
  publishWithFaultyPage(platform, respond);

  await expect(refreshTimetable(account)).rejects.toThrow();

  expect(await listTrainNumbers(account)).toEqual(['529', '4412']);
});

test('a download after an interruption stores each new trip once and no old one', async () => {
  const { account, platform } = await downloadTimetable();
  publishWithFaultyPage(platform, FAULTS['a lost connection']);
  await expect(refreshTimetable(account)).rejects.toThrow();

  await refreshTimetable(account);

  const rows = await account.deviceDatabase.query('SELECT trainNumber FROM timetable_trips ORDER BY trainNumber');
  expect(rows).toEqual([{ trainNumber: '1' }, { trainNumber: '2' }]);
});
