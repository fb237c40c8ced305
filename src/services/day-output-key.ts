import { getLocale } from '../shared/i18n/i18n';
import type { Account } from '../state/account';
import { getToday, selectCalendarInputs } from '../state/selectors';

/** Everything that the translated days from today depend on. Compare two keys with `shallow` to skip repeated work. */
export function getDayOutputKey(account: Account): object {
  return { ...selectCalendarInputs(account.store.getState()), today: getToday(account), locale: getLocale() };
}
