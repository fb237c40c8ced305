import type { IsoDate } from '../domain/dates';
import type { DayTag, Tag } from '../domain/day-records';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { dayTagTable, tagTable } from '../storage/tables/day-records';
import type { Account } from './account';
import { commitPersonalChange } from './commit';

/** With `date`, the same transaction adds the tag to that day. */
export function saveTag(account: Account, tag: Tag, date: IsoDate | null = null): Promise<void> {
  const dayStatements = date === null ? [] : [buildPutStatement(dayTagTable, { date, tagId: tag.id })];
  return commitPersonalChange(account, [buildPutStatement(tagTable, tag), ...dayStatements], ['tags', 'dayTags']);
}

/** Also removes the tag from every day. */
export function deleteTag(account: Account, id: string): Promise<void> {
  const statements = [buildDeleteStatement(dayTagTable, { tagId: id }), buildDeleteStatement(tagTable, { id })];
  return commitPersonalChange(account, statements, ['tags', 'dayTags']);
}

export function addDayTag(account: Account, dayTag: DayTag): Promise<void> {
  return commitPersonalChange(account, [buildPutStatement(dayTagTable, dayTag)], ['dayTags']);
}

export function removeDayTag(account: Account, dayTag: DayTag): Promise<void> {
  return commitPersonalChange(account, [buildDeleteStatement(dayTagTable, dayTag)], ['dayTags']);
}
