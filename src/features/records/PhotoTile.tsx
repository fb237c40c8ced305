import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { ActionTile } from '../../shared/ui/ActionTile';
import { AddPhotoSheet } from './AddPhotoSheet';

export function PhotoTile({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionTile
        icon="photo_camera"
        label={t('photos.tile')}
        aria-label={t('photos.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddPhotoSheet date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}
