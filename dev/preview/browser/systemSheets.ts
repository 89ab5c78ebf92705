import {
  type DocumentPicker,
  type FilePath,
  type OutgoingFile,
  type ShareSheet,
  TRANSFER_DIRECTORY,
} from '../../../src/platform/files';
import type { LinkOpener } from '../../../src/platform/platform';
import { readBlob } from '../../standIns/blobFileStore';
import { indexedDbStorage } from './indexedDbStorage';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for another app's screen. Resolves when it is closed. */
function showSystemSheet(title: string, content: string | HTMLElement): Promise<void> {
  const dialog = createElement('dialog', { className: 'system-sheet', ariaLabel: title });
  const paragraph = createElement('p', {});
  paragraph.append(content);
  dialog.append(
    createElement('h2', { textContent: title }),
    paragraph,
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.remove());
  });
}

async function createDownloadLink({
  path,
  fileName,
  mimeType,
}: OutgoingFile): Promise<HTMLAnchorElement> {
  const blob = new Blob([await readBlob(indexedDbStorage, path)], { type: mimeType });
  return createElement('a', {
    href: URL.createObjectURL(blob),
    download: fileName,
    textContent: fileName,
  });
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = createElement('input', { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserShareSheet: ShareSheet = {
  shareFile: async file => showSystemSheet('Share sheet', await createDownloadLink(file)),
  shareText: text => showSystemSheet('Share sheet', text),
};

export const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    showSystemSheet('Opens in another app', decodeURIComponent(url));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const path: FilePath = `${TRANSFER_DIRECTORY}/picked`;
    await indexedDbStorage.setBlob(path, file);
    return { path, fileName: file.name, byteCount: file.size };
  },

  async saveFile(file) {
    (await createDownloadLink(file)).click();
    return 'saved';
  },
};
