import type { IsoDate } from './dates';

/** `updatedAt` is in epoch milliseconds. */
export type DayNote = { id: string; date: IsoDate; kind: 'note' | 'observation'; text: string; updatedAt: number };

/** `fileName` is relative to the account's photo directory, and `createdAt` is in epoch milliseconds. */
export type Photo = { id: string; date: IsoDate; fileName: string; caption: string; createdAt: number };

export type Tag = { id: string; name: string; color: string };

export type DayTag = { date: IsoDate; tagId: string };
