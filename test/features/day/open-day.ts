import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';

/** A Tuesday with rotation 402, 07:00–15:00, between two such days. */
export const DATE = '2026-03-10';

export async function openDay(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: `turnout://day/${DATE}`, ...options });
  await screen.findByText('This day');
  return { ...app, getOverride: () => app.account.store.getState().overridesByDate.get(DATE) };
}
