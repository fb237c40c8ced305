import { act, fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { HttpError } from '../../../dev/fake-server/route';
import { DEFAULT_WORKING_TIME_LIMITS } from '../../../src/domain/working-time-limits';
import { synchronizeSwaps } from '../../../src/services/swaps/swap-sync';
import { countUnsentRequests } from '../../../src/state/request-queue';
import { createOverride } from '../../factories/calendar';
import { pressButton } from '../../shared/ui/press-button';
import { renderApp } from '../../support/render-app';
import {
  addAcceptedOffer,
  addColleague,
  addReceivedOffer,
  addSentOffer,
  COLLEAGUE_ROTATION,
  LATE_ROTATION,
  SWAP_DATE,
} from '../../support/swaps';

type Options = Parameters<typeof renderApp>[0];

afterEach(() => jest.restoreAllMocks());

function openSwaps(options: Options = {}) {
  return renderApp({ url: 'turnout://swaps', ...options });
}

/** The list is cached before the launch, so the screen opens on the offer. */
function openSwapsWith(addOffer: typeof addReceivedOffer, fields = {}, options: Options = {}) {
  return openSwaps({
    ...options,
    async arrange(testAccount) {
      addOffer(testAccount, fields);
      await synchronizeSwaps(testAccount.account);
    },
  });
}

async function openOfferForm(options: Options = {}) {
  const testAccount = await renderApp({ url: `turnout://day/${SWAP_DATE}`, ...options });
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Offer this day' }));
  return testAccount;
}

async function acceptShownOffer() {
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Accept' }));
  await pressButton('Accept offer');
}

describe('Swaps', () => {
  test('shows an offer that arrives while it is open', async () => {
    const testAccount = await openSwaps();
    await screen.findByText('No offers for you');

    await act(async () => addReceivedOffer(testAccount));

    expect(await screen.findByText('MR offers a swap')).toBeOnTheScreen();
  });

  test('shows the rest and limit check before acceptance', async () => {
    const workingTimeLimits = { ...DEFAULT_WORKING_TIME_LIMITS, maxShiftMinutes: 420 };

    await openSwapsWith(addReceivedOffer, { senderRotation: LATE_ROTATION }, { settings: { workingTimeLimits } });

    expect(await screen.findByText(/^Only 9 h 30 rest$/)).toBeOnTheScreen();
    expect(screen.getByText(/Your limit is 7 h/)).toBeOnTheScreen();
  });

  test('accepting an offer moves the alarm to the new shift', async () => {
    const { platform } = await openSwapsWith(addReceivedOffer);

    await acceptShownOffer();

    await waitFor(async () => {
      const alarm = (await platform.scheduler.listPending()).find(({ id }) => id === `alarm-${SWAP_DATE}`);
      expect(alarm?.fireAt).toBe(Date.parse('2026-03-10T08:00:00Z'));
    });
  });

  test('a replacement cannot be accepted on a day with a shift', async () => {
    await openSwapsWith(addReceivedOffer, { kind: 'replacement' });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  test.each([
    { status: 422, code: 'cross_depot', expected: /not in the same depot/ },
    { status: 409, code: 'offer_accepted', expected: /already been accepted/ },
  ])('shows the reason of a $status on the offer', async ({ status, code, expected }) => {
    const { platform } = await openSwapsWith(addReceivedOffer);
    platform.server.overrideRoute('POST', '/swaps/{offerId}/accept', () => {
      throw new HttpError(status, code, 'Refused');
    });

    await acceptShownOffer();

    expect(await within(screen.getByLabelText('MR offers a swap')).findByText(expected)).toBeOnTheScreen();
  });

  test('an acceptance made offline waits, and applies after reconnection', async () => {
    const { platform } = await openSwapsWith(addReceivedOffer);
    await act(async () => platform.network.setOnline(false));
    await acceptShownOffer();
    await screen.findByText('Waiting to send.');

    await act(async () => platform.network.setOnline(true));

    expect(await screen.findByText('You work 155 at 09:00')).toBeOnTheScreen();
  });

  test('shows the time of the cache while offline', async () => {
    const { platform } = await openSwapsWith(addReceivedOffer);

    await act(async () => platform.network.setOnline(false));

    expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
  });

  test('a declined depot offer leaves the list', async () => {
    await openSwapsWith(addReceivedOffer, { recipient: null });
    await fireEventAsync.press(await screen.findByRole('radio', { name: /Depot/ }));

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Decline' }));
    await pressButton('Decline offer');

    expect(await screen.findByText('No depot offers')).toBeOnTheScreen();
  });

  test('the sender can cancel an offer', async () => {
    await openSwapsWith(addSentOffer);
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Sent' }));

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Cancel offer' }));
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('keeping an edit says that the colleague’s calendar stays swapped', async () => {
    await openSwaps({
      overrides: [createOverride({ date: SWAP_DATE })],
      arrange: async (testAccount) => addAcceptedOffer(testAccount),
    });

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Keep mine' }));

    expect(screen.getByText(/calendar stays swapped/)).toBeOnTheScreen();
  });
});

describe('Offer a day', () => {
  test('sends the offer to a colleague found by search among 300', async () => {
    const { platform } = await openOfferForm({
      async arrange(testAccount) {
        for (let index = 1; index < 300; index++)
          testAccount.platform.server.accounts.addUser({ initials: `AB${index}` });
        addColleague(testAccount);
      },
    });

    await pressButton('Send to, Whole depot');
    await fireEventAsync.changeText(screen.getByLabelText('Search by initials'), 'm.r.');
    await fireEventAsync.press(await screen.findByRole('radio', { name: /MR/ }));
    await pressButton('Send');

    await screen.findByText('Offer sent');
    expect(platform.server.swaps.offers).toMatchObject([{ date: SWAP_DATE, recipient: { initials: 'MR' } }]);
  });

  test('choosing a colleague in the finder shows what the user would get', async () => {
    await openOfferForm({
      async arrange(testAccount) {
        const sharing = testAccount.platform.server.sharing.getSharing(addColleague(testAccount).id);
        const days = [{ date: SWAP_DATE, rotation: { ...COLLEAGUE_ROTATION, description: '' as const } }];
        Object.assign(sharing, { isSwapFinderEnabled: true, days, uploadedAt: '2026-03-04T09:00:00Z' });
      },
    });

    await fireEventAsync.press(await screen.findByRole('radio', { name: /Both keep their minimum rest/ }));

    expect(screen.getByLabelText('You get')).toHaveTextContent(/09:00 – 17:00/);
  });

  test('from Swaps, the form starts on the next working day', async () => {
    await openSwaps({ now: '2026-03-06T09:00:00Z' });
    await screen.findByText('No offers for you');

    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Offer a day' })[0]!);

    expect(await screen.findByRole('button', { name: 'Day, Mon 9 Mar 2026' })).toBeOnTheScreen();
  });

  test('a double tap queues one offer', async () => {
    const { platform, account } = await openOfferForm();
    await act(async () => platform.network.setOnline(false));
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText('Waiting to send.');
    expect(countUnsentRequests(account)).toBe(1);
  });

  test('a day with an open offer cannot be offered again', async () => {
    await openOfferForm({ arrange: async (testAccount) => addSentOffer(testAccount) });

    expect(await screen.findByText(/already have an open offer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('the socket closes in the background', async () => {
  const addListenerSpy = jest.spyOn(AppState, 'addEventListener');
  const { platform } = await renderApp();
  await waitFor(() => expect(platform.server.context.sockets.size).toBe(1));
  const { currentState } = AppState;

  await act(async () => {
    AppState.currentState = 'background';
    addListenerSpy.mock.calls.forEach(([, listener]) => listener('background'));
  });
  AppState.currentState = currentState;

  expect(platform.server.context.sockets.size).toBe(0);
});
