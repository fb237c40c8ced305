import type { DayNote, Photo, Tag } from '../../src/domain/day-records';

export function createNote(fields: Partial<DayNote> = {}): DayNote {
  return { id: 'note-1', date: '2026-03-04', kind: 'note', text: 'Bring the route book', updatedAt: 0, ...fields };
}

export function createPhoto(fields: Partial<Photo> = {}): Photo {
  return { id: 'photo-1', date: '2026-03-04', fileName: 'photo-1.jpg', caption: '', createdAt: 0, ...fields };
}

export function createTag(fields: Partial<Tag> = {}): Tag {
  return { id: 'tag-1', name: 'Training', color: 'teal', ...fields };
}
