import type { ActualDay } from '../../domain/resolved-day';
import { isTimedRotation, type Rotation } from '../../domain/rotation';

/** What is drawn of a day. Every ActualDay is one; `toDisplayDay` makes one from a rotation that has no date. */
export type DisplayDay = Exclude<ActualDay, { kind: 'shift' }> | { kind: 'shift'; rotation: Rotation };

export function toDisplayDay(rotation: Rotation): DisplayDay {
  if (rotation.isRestDay) return { kind: 'rest', rotation };
  return isTimedRotation(rotation) ? { kind: 'shift', rotation } : { kind: 'spare', rotation };
}
