import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { saveNote } from '../../../src/state/note-actions';
import { addPhotos } from '../../../src/state/photo-actions';
import { saveTag } from '../../../src/state/tag-actions';
import { createNote, createTag } from '../../factories/day-records';
import { pressButton } from '../../shared/ui/press-button';
import type { TestAccount } from '../../support/open-test-account';
import { renderApp } from '../../support/render-app';

const DATE = '2026-03-04';

afterEach(() => jest.restoreAllMocks());

async function openDay(arrange?: (testAccount: TestAccount) => Promise<unknown>) {
  const testAccount = await renderApp({ url: `turnout://day/${DATE}`, arrange });
  await screen.findByText('This day');
  return testAccount;
}

async function openStoredNote() {
  await openDay(({ account }) => saveNote(account, createNote({ text: 'Bring the route book' })));
  await fireEventAsync.press(await screen.findByText('Bring the route book'));
}

async function typeNewNote(text: string) {
  await pressButton('Add note');
  await fireEventAsync.changeText(screen.getByLabelText('Text'), text);
}

test('an edited note replaces its row', async () => {
  await openStoredNote();
  await fireEventAsync.changeText(screen.getByLabelText('Text'), 'Bring the keys');

  await pressButton('Save');

  expect(await screen.findByText('Bring the keys')).toBeOnTheScreen();
  expect(screen.queryByText('Bring the route book')).not.toBeOnTheScreen();
});

test('Undo restores a deleted note', async () => {
  await openStoredNote();
  await pressButton('Delete note');
  await screen.findByText('Note deleted');
  await waitFor(() => expect(screen.queryByText('Bring the route book')).not.toBeOnTheScreen());

  await pressButton('Undo');

  expect(await screen.findByText('Bring the route book')).toBeOnTheScreen();
});

test('a double tap on Save adds one note', async () => {
  await openDay();
  await typeNewNote('Bring the keys');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findAllByText('Bring the keys')).toHaveLength(1);
});

test('a failed save says so and keeps the text', async () => {
  const { account } = await openDay();
  await typeNewNote('Bring the keys');
  jest.spyOn(account.personalDatabase, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await pressButton('Save');

  expect(await screen.findByText('This could not be saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Bring the keys');
});

test('a denied camera permission shows a message with a link to the settings', async () => {
  const { platform } = await openDay(async ({ platform }) => platform.imagePicker.setPermission('denied'));
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByText('Camera access is off.');

  await pressButton('Open settings');

  expect(platform.links.getOpenedSettingsPages()).toEqual(['app']);
});

test('deleting the only photo closes the viewer and removes the photo section', async () => {
  await openDay(({ account, platform }) =>
    addPhotos(account, DATE, [platform.fileSystem.createTemporaryFile(new Uint8Array([1]))]),
  );
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Photo 1 of 1' }));
  await pressButton('Delete photo');

  await pressButton('Delete');

  await screen.findByText('Photo deleted');
  expect(screen.getByText('This day')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Photos')).not.toBeOnTheScreen());
});

test('tapping a selected tag removes it from the day', async () => {
  const { account } = await openDay((testAccount) => saveTag(testAccount.account, createTag(), DATE));
  await pressButton('Tags: Training');

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Training', checked: true }));

  await screen.findByRole('checkbox', { name: 'Training', checked: false });
  expect(account.store.getState().dayTags).toEqual([]);
});

test('deleting a tag first says how many days lose it', async () => {
  await openDay(({ account }) => saveTag(account, createTag(), DATE));
  await pressButton('Edit tags');
  await pressButton('Manage tags');
  await fireEventAsync.press(screen.getByRole('button', { name: /^Training/ }));

  await pressButton('Delete tag');

  expect(screen.getByText('It is removed from 1 day. This cannot be undone.')).toBeOnTheScreen();
});
