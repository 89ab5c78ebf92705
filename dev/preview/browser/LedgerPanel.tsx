import { type ReactNode, useState, useTransition } from 'react';

import { previewControls } from './previewControls';

const DATA_ACTIONS = [
  { label: 'Milkman', replaceData: () => previewControls.loadSample('milkman') },
  { label: 'Collection centre', replaceData: () => previewControls.loadSample('centre') },
  { label: 'Fresh install', replaceData: previewControls.resetStorage },
];

/** Replaces everything that the preview has stored with a sample business, or with nothing. */
export function LedgerPanel({ onReplaced }: { onReplaced: () => void }): ReactNode {
  const [isReplacing, startReplacing] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(replaceData: () => Promise<void>): void {
    setErrorMessage(null);
    startReplacing(() => replaceData().then(onReplaced, error => setErrorMessage(String(error))));
  }

  return (
    <section>
      <h2>Sample data</h2>
      <p role="status">
        {isReplacing ? 'Writing the ledger…' : 'Replaces the ledger in this browser and signs out.'}
      </p>
      <div className="row">
        {DATA_ACTIONS.map(({ label, replaceData }) => (
          <button key={label} disabled={isReplacing} onClick={() => runAction(replaceData)}>
            {label}
          </button>
        ))}
      </div>
      {errorMessage && (
        <p role="alert" className="warning">
          {errorMessage}
        </p>
      )}
    </section>
  );
}
