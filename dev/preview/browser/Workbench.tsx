import { type ReactNode, useRef, useState, useTransition } from 'react';

import { AccountPanel } from './AccountPanel';
import { previewControls } from './previewControls';

const DATA_ACTIONS = [
  { label: 'Load sample milkman', replaceData: () => previewControls.loadSample('milkman') },
  {
    label: 'Load sample collection centre',
    replaceData: () => previewControls.loadSample('centre'),
  },
  { label: 'Reset to a fresh install', replaceData: previewControls.resetStorage },
];

/** A phone-sized frame around the app, with the preview's controls beside it. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(false);
  const [isReplacing, startReplacing] = useTransition();

  function applyOffline(shouldBeOffline: boolean): void {
    setIsOffline(shouldBeOffline);
    frameRef.current?.contentWindow?.preview.setOnline(!shouldBeOffline);
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="workbench">
      <iframe ref={frameRef} src="/app" title="Doodh Bahi" onLoad={() => applyOffline(isOffline)} />
      <aside>
        <h1>Doodh Bahi preview</h1>
        <h2>{isReplacing ? 'Writing the ledger…' : 'Ledger'}</h2>
        {DATA_ACTIONS.map(({ label, replaceData }) => (
          <button
            key={label}
            disabled={isReplacing}
            onClick={() => startReplacing(() => replaceData().then(restartApp))}
          >
            {label}
          </button>
        ))}
        <h2>Phone</h2>
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={() => applyOffline(!isOffline)}>
          {isOffline ? 'Go online' : 'Go offline'}
        </button>
        <AccountPanel />
      </aside>
    </div>
  );
}
