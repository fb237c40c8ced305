import { addDayTag, deleteTag, removeDayTag, saveTag } from '../../src/state/tag-actions';
import { createTag } from '../factories/day-records';
import { openTestAccount } from '../support/open-test-account';

test('renaming a tag keeps it on its days', async () => {
  const { account } = await openTestAccount();
  await saveTag(account, createTag(), '2026-03-04');

  await saveTag(account, createTag({ name: 'Route learning' }));

  expect(account.store.getState()).toMatchObject({
    tags: [{ id: 'tag-1', name: 'Route learning' }],
    dayTags: [{ date: '2026-03-04', tagId: 'tag-1' }],
  });
});

test('deleting a tag removes it from its days and keeps their other tags', async () => {
  const { account } = await openTestAccount();
  await saveTag(account, createTag({ id: 'deleted' }), '2026-03-04');
  await saveTag(account, createTag({ id: 'kept', name: 'Late finish' }), '2026-03-04');

  await deleteTag(account, 'deleted');

  expect(account.store.getState().dayTags).toEqual([{ date: '2026-03-04', tagId: 'kept' }]);
});

test('removing a tag from one day keeps it on the others', async () => {
  const { account } = await openTestAccount();
  await saveTag(account, createTag(), '2026-03-04');
  await addDayTag(account, { date: '2026-03-05', tagId: 'tag-1' });

  await removeDayTag(account, { date: '2026-03-04', tagId: 'tag-1' });

  expect(account.store.getState().dayTags).toEqual([{ date: '2026-03-05', tagId: 'tag-1' }]);
});
