import type { DatabaseDriver } from '../../src/platform/database';
import { type FilePath, type OutgoingFile, TRANSFER_DIRECTORY } from '../../src/platform/files';
import type { AppPlatform, SecureStorage } from '../../src/platform/platform';
import { createBlobFileStore, createMemoryBlobStorage, readBlob } from './blobFileStore';
import { createManualClock, type ManualClock } from './manualClock';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchableNetwork';

/** A Friday morning, in local time. */
export const DEFAULT_TEST_TIME = '2027-01-08T06:30';

type RecordedFile = { fileName: string; mimeType: string; text: string };

export type MemoryPlatform = AppPlatform & {
  clock: ManualClock;
  network: SwitchableNetwork;
  /** Everything that has left the app. The text of a PDF is its HTML. */
  outputs: {
    sharedFiles: RecordedFile[];
    savedFiles: RecordedFile[];
    sharedTexts: string[];
    openedUrls: string[];
  };
  /** Sets the result of the next `pickFile`, which is otherwise a cancellation. */
  queuePickedFile(fileName: string, content: BlobPart): void;
};

function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    clearItems: async () => items.clear(),
  };
}

/** A platform for Node that reaches no server and stores nothing outside `database`. */
export function createMemoryPlatform(database: DatabaseDriver): MemoryPlatform {
  const storage = createMemoryBlobStorage();
  const files = createBlobFileStore(storage);
  const outputs: MemoryPlatform['outputs'] = {
    sharedFiles: [],
    savedFiles: [],
    sharedTexts: [],
    openedUrls: [],
  };
  const queuedFiles: { fileName: string; blob: Blob }[] = [];

  async function recordFile({ path, fileName, mimeType }: OutgoingFile): Promise<RecordedFile> {
    const blob = await readBlob(storage, path);
    // Unlike Blob.text, Buffer keeps a byte order mark.
    return { fileName, mimeType, text: Buffer.from(await blob.arrayBuffer()).toString() };
  }

  return {
    database,
    files,
    outputs,
    queuePickedFile: (fileName, content) =>
      queuedFiles.push({ fileName, blob: new Blob([content]) }),
    pdf: { renderPdf: (html, outputPath) => files.writeText(outputPath, html) },
    share: {
      async shareFile(file) {
        outputs.sharedFiles.push(await recordFile(file));
      },
      async shareText(text) {
        outputs.sharedTexts.push(text);
      },
    },
    documents: {
      async pickFile() {
        const file = queuedFiles.shift();
        if (!file) {
          return null;
        }
        const path: FilePath = `${TRANSFER_DIRECTORY}/picked`;
        await storage.setBlob(path, file.blob);
        return { path, fileName: file.fileName, byteCount: file.blob.size };
      },
      async saveFile(file) {
        outputs.savedFiles.push(await recordFile(file));
        return 'saved';
      },
    },
    links: {
      async openUrl(url) {
        outputs.openedUrls.push(url);
      },
    },
    secureStorage: createMemorySecureStorage(),
    network: createSwitchableNetwork(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    locale: { getLanguageCodes: () => ['en'] },
    appearance: { setTheme: () => undefined },
    clock: createManualClock(DEFAULT_TEST_TIME),
    billing: null,
    AdSlot: () => null,
    apiUrl: 'https://api.test',
  };
}
