import { addDays, type DateRange, type IsoDate } from '../../domain/dates';
import type { DayNote, DayTag, Photo, Tag } from '../../domain/day-records';
import { memoize } from '../../domain/memoize';
import { isWorkingDay, resolveDays } from '../../domain/resolve-days';
import type { CalendarInputs } from '../../domain/resolved-day';
import { matchesSearchTerms, normalizeSearchText } from '../../domain/text-search';
import { getDayCode } from '../../shared/rotation/day-texts';
import type { DisplayDay } from '../../shared/rotation/display-day';

/** A schedule repeats without end, so rotations are searched this far ahead, and at least this far back. */
const ROTATION_HORIZON_DAYS = 365;

export const SEARCH_CATEGORIES = ['note', 'photo', 'tag', 'rotation'] as const;

export type SearchCategory = (typeof SEARCH_CATEGORIES)[number];

export type SearchEntry = { id: string; date: IsoDate; text: string; normalizedText: string } & (
  | { category: 'note'; note: DayNote }
  | { category: 'photo'; photo: Photo }
  | { category: 'tag'; tag: Tag }
  | { category: 'rotation'; day: DisplayDay }
);

export type SearchIndex = Record<SearchCategory, readonly SearchEntry[]>;

export function indexNotes(notes: readonly DayNote[]): SearchEntry[] {
  return notes.map((note) => {
    const { id, date, text } = note;
    return { category: 'note', id, date, text, normalizedText: normalizeSearchText(text), note };
  });
}

export function indexPhotos(photos: readonly Photo[]): SearchEntry[] {
  return photos.map((photo) => {
    const { id, date, caption: text } = photo;
    return { category: 'photo', id, date, text, normalizedText: normalizeSearchText(text), photo };
  });
}

export function indexTags(tags: readonly Tag[], dayTags: readonly DayTag[]): SearchEntry[] {
  const tagsById = new Map(tags.map((tag) => [tag.id, tag]));
  const normalizeName = memoize(normalizeSearchText);
  return dayTags.flatMap(({ date, tagId }): SearchEntry[] => {
    const tag = tagsById.get(tagId);
    if (tag === undefined) return [];
    const id = `${date}-${tagId}`;
    return [{ category: 'tag', id, date, text: tag.name, normalizedText: normalizeName(tag.name), tag }];
  });
}

/** One entry for each working day, with the code that its calendar cell shows. */
export function indexRotations(inputs: CalendarInputs, today: IsoDate): SearchEntry[] {
  const normalizeCode = memoize(normalizeSearchText);
  return resolveDays(inputs, getRotationRange(inputs, today))
    .filter(isWorkingDay)
    .map(({ date, actual: day }) => {
      const text = getDayCode(day);
      return { category: 'rotation', id: date, date, text, normalizedText: normalizeCode(text), day };
    });
}

/** The entries that contain every term: from `today` on in ascending order, then the past ones, newest first. */
export function searchEntries(
  entries: readonly SearchEntry[],
  terms: readonly string[],
  today: IsoDate,
): SearchEntry[] {
  const matches = entries.filter(({ normalizedText }) => matchesSearchTerms(normalizedText, terms)).sort(compareDates);
  return [...matches.filter(({ date }) => date >= today), ...matches.filter(({ date }) => date < today).reverse()];
}

function compareDates(first: SearchEntry, second: SearchEntry): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

function getRotationRange({ assignments, overridesByDate }: CalendarInputs, today: IsoDate): DateRange {
  const recordedDates = [...assignments.map(({ validFrom }) => validFrom), ...overridesByDate.keys()];
  const range = { startDate: addDays(today, -ROTATION_HORIZON_DAYS), endDate: addDays(today, ROTATION_HORIZON_DAYS) };
  for (const date of recordedDates) {
    if (date < range.startDate) range.startDate = date;
    if (date > range.endDate) range.endDate = date;
  }
  return range;
}
