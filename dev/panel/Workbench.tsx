import { useRef, useState } from 'react';

import type { PreviewDevice } from '../browser/PreviewDevice';
import { ControlPanel } from './ControlPanel';
import { PhoneOverlay } from './PhoneOverlay';

function getAppUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('insetTop', '47');
  url.searchParams.set('insetBottom', '34');
  return url.href;
}

/** The app in a phone-sized frame, beside the controls of the device that it runs on. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [fakes, setFakes] = useState<PreviewDevice>();

  return (
    <div className="workbench">
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Sentei"
          src={getAppUrl()}
          onLoad={() => setFakes(frameRef.current?.contentWindow?.fakes)}
        />
        {fakes && <PhoneOverlay fakes={fakes} />}
      </div>
      {fakes && (
        <ControlPanel
          fakes={fakes}
          onRelaunch={() => frameRef.current?.contentWindow?.location.reload()}
        />
      )}
    </div>
  );
}
