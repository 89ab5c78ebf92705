import { gzipSync, strToU8 } from 'fflate';

import type { AppPlatform } from '../../src/platform/platform';
import type { SwitchableNetwork } from './switchableNetwork';

/** The global `fetch` with a phone's behaviour: it fails offline, and gzips a marked string body. */
export function createPhoneFetch(network: SwitchableNetwork): AppPlatform['fetch'] {
  return async (url, init = {}) => {
    if (!network.isOnline()) {
      throw new TypeError('Network request failed');
    }
    const isGzipRequested = new Headers(init.headers).get('Content-Encoding') === 'gzip';
    if (isGzipRequested && typeof init.body === 'string') {
      return fetch(url, { ...init, body: new Uint8Array(gzipSync(strToU8(init.body))) });
    }
    return fetch(url, init);
  };
}
