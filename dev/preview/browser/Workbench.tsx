import { type ReactNode, useRef, useState } from 'react';

import { AccountPanel } from './AccountPanel';
import { LedgerPanel } from './LedgerPanel';
import { getStoreMode, setStoreMode, type StoreMode } from './storeMode';

const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const STORE_MODE_LABELS: Record<StoreMode, string> = {
  purchased: 'Purchases succeed',
  cancelled: 'Purchases are cancelled',
  failed: 'Purchases fail',
  unavailable: 'Unavailable',
  release: 'None, as in a release',
};

/** A phone-sized frame around the app, with the preview's controls beside it. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(false);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);

  function applyOffline(shouldBeOffline: boolean): void {
    setIsOffline(shouldBeOffline);
    // `preview` is undefined while the frame loads; `onLoad` then applies the state.
    frameRef.current?.contentWindow?.preview?.setOnline(!shouldBeOffline);
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function applyStoreMode(mode: StoreMode): void {
    setStoreMode(mode);
    restartApp();
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        {...screenSize}
        src="/app"
        title="Doodh Bahi"
        onLoad={() => applyOffline(isOffline)}
      />
      <div className="controls">
        <header>
          <img src="/logo.svg" alt="" />
          <div>
            <h1>Doodh Bahi preview</h1>
            <p>The phone app, on browser stand-ins</p>
          </div>
        </header>
        <LedgerPanel onReplaced={restartApp} />
        <section>
          <h2>Phone</h2>
          <div className="row">
            <button onClick={restartApp}>Restart the app</button>
            <button aria-pressed={isOffline} onClick={() => applyOffline(!isOffline)}>
              Airplane mode
            </button>
          </div>
          <div className="row">
            <label>
              Screen
              <select onChange={event => setScreenSize(SCREEN_SIZES[event.target.selectedIndex])}>
                {SCREEN_SIZES.map(({ width, height }) => (
                  <option key={width}>{`${width} × ${height}`}</option>
                ))}
              </select>
            </label>
            <label>
              App store
              <select
                defaultValue={getStoreMode()}
                onChange={event => applyStoreMode(event.target.value as StoreMode)}
              >
                {Object.entries(STORE_MODE_LABELS).map(([mode, label]) => (
                  <option key={mode} value={mode}>
                    {label}
                  </option>
                ))}
              </select>
            </label>
          </div>
        </section>
        <AccountPanel />
      </div>
    </main>
  );
}
