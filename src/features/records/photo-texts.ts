import i18next from 'i18next';

import type { Photo } from '../../domain/day-records';

/** For screen readers: "Photo 1 of 3, Damaged step". `index` counts from 0. */
export function describePhoto({ caption }: Photo, index: number, photoCount: number): string {
  const position = i18next.t('records:photos.position', { position: index + 1, total: photoCount });
  return caption === '' ? position : `${position}, ${caption}`;
}
