import i18next from 'i18next';

import { initializeI18n } from '../../src/shared/i18n/i18n';
import { LANGUAGE } from './phone';

initializeI18n(LANGUAGE);

/** The app's text in the language of the run, e.g. `translate('common:actions.save')`. */
export const translate = i18next.t;
