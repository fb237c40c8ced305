import type { ReactElement } from 'react';

import type { Absence } from '../../domain/absence';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { useAccountState } from '../../state/context';
import type { AbsenceCode } from './AbsenceCodeField';

const MAX_CHIP_COUNT = 3;

/** The codes of the user's latest absences, which save opening the list. */
export function RecentCodeChips({ onSelect }: { onSelect: (code: AbsenceCode) => void }): ReactElement | null {
  const codes = listRecentCodes(useAccountState((state) => state.absences));
  if (codes.length === 0) return null;
  return (
    <ChipRow>
      {codes.map(({ code, label }) => (
        <Chip key={code} icon="history" label={label} onPress={() => onSelect({ code, label })} />
      ))}
    </ChipRow>
  );
}

function listRecentCodes(absences: readonly Absence[]): AbsenceCode[] {
  const latestFirst = [...absences].sort((first, second) => second.startDate.localeCompare(first.startDate));
  return latestFirst
    .filter(({ code }, index) => latestFirst.findIndex((other) => other.code === code) === index)
    .slice(0, MAX_CHIP_COUNT);
}
