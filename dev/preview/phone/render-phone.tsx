import './phone.css';

import type { Root } from 'react-dom/client';

import { App } from '../../../src/app/App';
import { runBackgroundFetch } from '../../../src/app/background-tasks';
import { createAppRuntime } from '../../../src/app/create-app-runtime';
import type { OpenEngineDatabase } from '../../adapters/sql-engine';
import { createBrowserPlatform } from '../adapters/create-browser-platform';
import { arrangeAccount } from '../arrange-account';
import { PREVIEW_READY_EVENT } from '../preview';
import { SystemOverlay } from './SystemOverlay';

export async function renderPhone(root: Root, openDatabase: OpenEngineDatabase): Promise<void> {
  const platform = await createBrowserPlatform(openDatabase);
  const runtime = createAppRuntime(platform);

  window.preview = {
    ...platform,
    runtime,
    arrangeAccount: (arrangement) => arrangeAccount(runtime, arrangement),
    runBackgroundFetch: () => runBackgroundFetch(runtime),
  };
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));

  root.render(
    <>
      <App runtime={runtime} />
      <SystemOverlay preview={window.preview} />
    </>,
  );
}
