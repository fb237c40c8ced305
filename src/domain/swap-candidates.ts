import type { IsoDate } from './dates';
import { checkChangeInRotations, checkRotationChange, type DayCheck, hasWarning } from './day-checks';
import { resolveDay } from './resolve-days';
import type { CalendarInputs } from './resolved-day';
import type { RestPeriod } from './rest';
import { areRotationsEqual, getRotationKey, REST_ROTATION, type Rotation } from './rotation';
import { canAcceptWithRotation, getSwappableRotation, type SwapKind } from './swaps';
import type { WorkingTimeLimits } from './working-time-limits';

/** Colleagues share this many days, starting with today. */
export const SHARED_DAY_COUNT = 60;

/** The days that a colleague shares. A null rotation is an unavailable day, and no rotation has a description. */
export type SharedCalendar = {
  colleague: { id: string; initials: string };
  days: readonly { date: IsoDate; rotation: Rotation | null }[];
};

export type SwapCandidate = {
  colleague: SharedCalendar['colleague'];
  /** What the colleague works on the offered date. */
  rotation: Rotation;
  /** The sender's day after the swap. */
  senderCheck: DayCheck;
  /** The colleague's rests that would be too short. Their own limits are private, so the sender's minimums apply. */
  recipientConflicts: RestPeriod[];
};

type DayOffer = { date: IsoDate; kind: SwapKind };

/** The colleagues who could take the day. Those with fewer warnings come first, otherwise in the given order. */
export function findSwapCandidates(
  inputs: CalendarInputs,
  { date, kind }: DayOffer,
  calendars: readonly SharedCalendar[],
  limits: WorkingTimeLimits,
): SwapCandidate[] {
  const senderRotation = getSwappableRotation(resolveDay(inputs, date));
  if (senderRotation === null) return [];
  const checkSenderDay = createSenderChecker(inputs, date, limits);
  const recipientChange = { date, rotation: senderRotation };

  const candidates = calendars.flatMap(({ colleague, days }): SwapCandidate[] => {
    const availableDays = days.flatMap(({ date, rotation }) => (rotation === null ? [] : [{ date, rotation }]));
    const rotation = availableDays.find((day) => day.date === date)?.rotation;
    if (rotation === undefined || !canAcceptWithRotation(rotation, kind)) return [];
    if (kind === 'swap' && isSameService(rotation, senderRotation)) return [];

    const senderCheck = checkSenderDay(kind === 'swap' ? rotation : REST_ROTATION);
    const { conflicts } = checkChangeInRotations(availableDays, recipientChange, limits, inputs.timeZone);
    return [{ colleague, rotation, senderCheck, recipientConflicts: conflicts }];
  });
  return candidates.sort((first, second) => countWarnedSides(first) - countWarnedSides(second));
}

/** Checks each distinct rotation once, since a large depot has far fewer rotations than colleagues. */
function createSenderChecker(
  inputs: CalendarInputs,
  date: IsoDate,
  limits: WorkingTimeLimits,
): (rotation: Rotation) => DayCheck {
  const checksByKey = new Map<string, DayCheck>();
  return (rotation) => {
    const key = getRotationKey(rotation);
    const check = checksByKey.get(key) ?? checkRotationChange(inputs, { date, rotation }, limits);
    checksByKey.set(key, check);
    return check;
  };
}

function isSameService(sharedRotation: Rotation, senderRotation: Rotation): boolean {
  if (sharedRotation.isRestDay) return senderRotation.isRestDay;
  return areRotationsEqual(sharedRotation, { ...senderRotation, description: '' });
}

function countWarnedSides({ senderCheck, recipientConflicts }: SwapCandidate): number {
  return Number(hasWarning(senderCheck)) + Number(recipientConflicts.length > 0);
}
