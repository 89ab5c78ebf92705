import { del, get, keys, set } from 'idb-keyval';

import type { BlobStorage } from '../../standIns/blobFileStore';

export const indexedDbStorage: BlobStorage = {
  getBlob: path => get<Blob>(path),
  setBlob: (path, blob) => set(path, blob),
  deleteBlob: path => del(path),
  listPaths: () => keys<string>(),
};
