import './base.css';

import { createRoot } from 'react-dom/client';

import { startSqlWorker } from './adapters/start-sql-worker';

const MIN_PANEL_WINDOW_WIDTH = 860;

const container = document.getElementById('root');
if (container === null) throw new Error('index.html has no #root element');

// On a wide window the app runs in an iframe, whose viewport confines its sheets and dialogs to the phone.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  const { renderPanel } = await import('./panel/render-panel');
  renderPanel(createRoot(container));
} else {
  // Started first, so that it compiles sql.js while the app loads.
  const openDatabase = startSqlWorker();
  const { renderPhone } = await import('./phone/render-phone');
  await renderPhone(createRoot(container), openDatabase);
}
