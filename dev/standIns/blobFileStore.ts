import type { FileStore } from '../../src/platform/files';

export interface BlobStorage {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export function createMemoryBlobStorage(): BlobStorage {
  const blobs = new Map<string, Blob>();
  return {
    getBlob: async path => blobs.get(path),
    async setBlob(path, blob) {
      blobs.set(path, blob);
    },
    async deleteBlob(path) {
      blobs.delete(path);
    },
    listPaths: async () => [...blobs.keys()],
  };
}

export async function readBlob(storage: BlobStorage, path: string): Promise<Blob> {
  const blob = await storage.getBlob(path);
  if (!blob) {
    throw new Error(`ENOENT: path ${path} does not exist`);
  }
  return blob;
}

export function createBlobFileStore(storage: BlobStorage): FileStore {
  async function listDescendants(directoryPath: string): Promise<string[]> {
    const paths = await storage.listPaths();
    return paths.filter(path => path.startsWith(`${directoryPath}/`));
  }

  return {
    writeText: (path, text) => storage.setBlob(path, new Blob([text])),

    async appendText(path, text) {
      await storage.setBlob(path, new Blob([(await storage.getBlob(path)) ?? '', text]));
    },

    readText: async path => (await readBlob(storage, path)).text(),

    async readBytes(path, byteOffset, byteCount) {
      const blob = await readBlob(storage, path);
      return new Uint8Array(await blob.slice(byteOffset, byteOffset + byteCount).arrayBuffer());
    },

    getFileSize: async path => (await storage.getBlob(path))?.size ?? null,

    async listFiles(directoryPath) {
      const paths = await listDescendants(directoryPath);
      return paths
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/'));
    },

    async moveFile(sourcePath, destinationPath) {
      await storage.setBlob(destinationPath, await readBlob(storage, sourcePath));
      await storage.deleteBlob(sourcePath);
    },

    async deletePath(path) {
      for (const deletedPath of [path, ...(await listDescendants(path))]) {
        await storage.deleteBlob(deletedPath);
      }
    },
  };
}
