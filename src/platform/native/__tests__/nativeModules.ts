import fs from 'node:fs';
import { tmpdir } from 'node:os';

import { NativeModules } from 'react-native';

// Stand-ins for the native halves of the libraries, so that their own JavaScript runs in the tests.
// Import this file before any adapter.

export const appDirectory = fs.mkdtempSync(`${tmpdir()}/doodh-bahi-native-`);

function assertMissing(path) {
  if (fs.existsSync(path)) {
    throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
  }
}

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

/** Has the stricter behaviour of the two platforms in each call. */
export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: `${appDirectory}/cache`,
    DocumentDirectoryPath: `${appDirectory}/files`,
    LibraryDirectoryPath: `${appDirectory}/files`,
  }),
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, { recursive: true }),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  stat: async path => ({ size: fs.statSync(path).size }),
  readDir: async path => fs.readdirSync(path).map(name => ({ name })),
  readFile: async path => fs.readFileSync(path, 'base64'),
  appendFile: jest.fn(async (path, base64) => fs.appendFileSync(path, base64, 'base64')),
  async writeFile(path, base64) {
    fs.writeFileSync(path, base64, { encoding: 'base64', flag: fs.existsSync(path) ? 'r+' : 'w' });
  },
  async read(path, length, position) {
    const bytes = fs.readFileSync(path);
    if (position >= bytes.length) {
      throw createNativeError('EUNSPECIFIED', 'length=-1');
    }
    return bytes.toString('base64', position, position + length);
  },
  async moveFile(sourcePath, destinationPath) {
    assertMissing(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  async copyFile(sourcePath, destinationPath) {
    assertMissing(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  },
};

export const shareModule = { getConstants: () => ({}), open: jest.fn() };
export const pickerModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  writeDocuments: jest.fn(),
};
export const pdfModule = { convert: jest.fn() };
export const encryptedStorageModule = { getItem: jest.fn(), removeItem: jest.fn() };

Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  RNShare: shareModule,
  RNDocumentPicker: pickerModule,
  HtmlToPdf: pdfModule,
  RNEncryptedStorage: encryptedStorageModule,
});

beforeEach(() => {
  fs.mkdirSync(appDirectory, { recursive: true });
});

afterEach(() => {
  jest.clearAllMocks();
  fs.rmSync(appDirectory, { recursive: true });
});
