import { getModel, getUniqueId, getVersion } from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';

import type { Device } from '../device';

export const device: Device = {
  getId: getUniqueId,
  getName: getModel,
  getAppVersion: getVersion,
  getTimeZone,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
