import { createRoot } from 'react-dom/client';

import { App } from '../../../src/App';
import { browserPlatform } from './browserPlatform';
import { previewControls } from './previewControls';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 900;

window.preview = previewControls;

const root = createRoot(document.getElementById('root') as HTMLElement);
const { pathname } = window.location;

// `/controls` draws nothing: browser tests prepare the ledger there before they open `/app`.
if (pathname === '/' && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else if (pathname !== '/controls') {
  root.render(<App platform={browserPlatform} />);
}
