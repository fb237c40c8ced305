import type { Page } from '@playwright/test';

/** Until the app restarts, every read of notes and photos fails or stays pending. */
export function breakRecordReads(page: Page, outcome: 'failed' | 'pending') {
  return page.evaluate((readOutcome) => {
    const database = window.preview.runtime.sessionStore.getState().account?.personalDatabase;
    if (!database) throw new Error('No account is open');
    const query = database.query.bind(database);
    database.query = (sql, parameters) => {
      if (!/FROM \w*(notes|photos)/.test(sql)) return query(sql, parameters);
      return readOutcome === 'failed' ? Promise.reject(new Error('disk I/O error')) : new Promise(() => undefined);
    };
  }, outcome);
}
