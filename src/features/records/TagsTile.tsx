import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { ActionTile } from '../../shared/ui/ActionTile';
import { DayTagsSheet } from './DayTagsSheet';

export function TagsTile({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionTile icon="sell" label={t('tags.title')} aria-label={t('tags.editDay')} onPress={() => setIsOpen(true)} />
      {isOpen && <DayTagsSheet date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}
