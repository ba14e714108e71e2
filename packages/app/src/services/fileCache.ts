import { Directory, File, Paths } from "expo-file-system";
import type { FileCache } from "../ports";

/** Uses the cache directory, which the operating system excludes from backups. */
export function createFileCache(): FileCache {
  const directory = new Directory(Paths.cache, "recordings");

  return {
    async downloadFile(url, fileName) {
      directory.create({ idempotent: true });
      // Android streams into the destination and leaves it there when the download fails.
      const partialFile = new File(directory, `${fileName}.partial`);
      try {
        await File.downloadFileAsync(url, partialFile, { idempotent: true });
        partialFile.rename(fileName);
      } catch (error) {
        deleteIfExists(partialFile);
        throw error;
      }
    },
    async findFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    deleteFile: async (fileName) => deleteIfExists(new File(directory, fileName)),
    deleteAllFiles: async () => deleteIfExists(directory),
  };
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
