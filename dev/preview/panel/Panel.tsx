import { type ReactElement, useEffect, useRef, useState } from 'react';

import { type Preview, PREVIEW_READY_EVENT } from '../preview';
import { ExportedEvents, Notifications } from './activity-sections';
import { ClockControls, DeviceControls, PermissionControls } from './control-sections';
import { Widgets } from './Widgets';

export function Panel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  useEffect(() => {
    const handleReady = (): void => setPreview(frameRef.current?.contentWindow?.preview ?? null);
    window.addEventListener(PREVIEW_READY_EVENT, handleReady);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, handleReady);
  }, []);

  return (
    <main className="workspace">
      <iframe ref={frameRef} className="phone-frame" title="Turnout" src="/" />
      <div className="panel">
        {preview && (
          <>
            <div className="panel-column">
              <DeviceControls preview={preview} onRestart={() => frameRef.current?.contentWindow?.location.reload()} />
              <ClockControls preview={preview} />
              <PermissionControls preview={preview} />
            </div>
            <div className="panel-column">
              <Widgets preview={preview} />
              <Notifications preview={preview} />
              <ExportedEvents preview={preview} />
            </div>
          </>
        )}
      </div>
    </main>
  );
}
