import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { DayNote } from '../../../src/domain/day-records';
import { saveNote } from '../../../src/state/note-actions';
import { createNote } from '../../factories/day-records';
import { pressButton } from '../../shared/ui/press-button';
import { renderApp } from '../../support/render-app';

async function searchFor(query: string, notes: DayNote[]) {
  const testAccount = await renderApp({
    arrange: ({ account }) => Promise.all(notes.map((note) => saveNote(account, note))),
  });
  await pressButton('Search');
  await fireEventAsync.changeText(screen.getByLabelText('Search your days'), query);
  return testAccount;
}

test('a result opens its day', async () => {
  await searchFor('sao', [createNote({ date: '2019-07-01', text: 'Relieved at São Bento' })]);

  await fireEventAsync.press(await screen.findByText('Mon 1 Jul 2019 · Note'));

  expect(await screen.findByText('This day')).toBeOnTheScreen();
  expect(await screen.findByText('Relieved at São Bento')).toBeOnTheScreen();
});

test('the results follow a note that changes while Search is open', async () => {
  const { account } = await searchFor('keys', [createNote()]);
  await screen.findByText('Nothing found');

  await act(() => saveNote(account, createNote({ text: 'Bring the keys' })));

  expect(await screen.findByText('Bring the keys')).toBeOnTheScreen();
});

test('Show all narrows the results to one category', async () => {
  await searchFor('501', [createNote({ text: 'Swap 501' })]);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Show all' }));

  expect(screen.getByRole('radio', { name: 'Rotations' })).toBeChecked();
  expect(screen.queryByText('Swap 501')).not.toBeOnTheScreen();
});
