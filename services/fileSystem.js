import { Directory, File, Paths } from "expo-file-system";

import { ServiceError } from "../lib/errors.js";

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

function createEmptyFile(fileName) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Returns `operation()`, and reports its failure, usually a full disk, as "fileWriteFailed". */
function runWriteOperation(operation) {
  try {
    return operation();
  } catch (cause) {
    throw new ServiceError("fileWriteFailed", { cause });
  }
}

export const fileSystem = {
  /** Writes text or bytes to a file meant for sharing, and returns its URI. */
  async writeExportFile(fileName, content) {
    return runWriteOperation(() => {
      const file = createEmptyFile(fileName);
      file.write(content);
      return file.uri;
    });
  },

  /** Opens an empty file meant for sharing. The caller ends with either `close` or `discard`. */
  async openExportFile(fileName) {
    return runWriteOperation(() => {
      const file = createEmptyFile(fileName);
      const handle = file.open();
      return {
        append: (bytes) => runWriteOperation(() => handle.writeBytes(bytes)),
        /** Returns the URI of the finished file. */
        close() {
          handle.close();
          return file.uri;
        },
        discard() {
          handle.close();
          // A sign-out during the export has already deleted it.
          if (file.exists) file.delete();
        },
      };
    });
  },

  async clearExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
