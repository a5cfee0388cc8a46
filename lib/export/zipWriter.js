import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

// Compression runs in the JavaScript interpreter, where higher levels cost more than they save.
const COMPRESSION_LEVEL = 1;

/**
 * Returns a ZIP writer that passes its output to `appendBytes` entry by entry, and keeps only the
 * archive's directory in memory. Each entry is dated `modificationDate`.
 */
export function createZipWriter(appendBytes, modificationDate) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
  });

  function addEntry(entry) {
    entry.mtime = modificationDate;
    zip.add(entry);
    return entry;
  }

  return {
    /** Stores `bytes` as they are: PDFs and images are already compressed. */
    addBinaryFile(path, bytes) {
      addEntry(new ZipPassThrough(path)).push(bytes, true);
    },

    /** Compresses the strings of `textChunks` into one file, and awaits `afterChunk` after each. */
    async addTextFile(path, textChunks, afterChunk) {
      const entry = addEntry(new ZipDeflate(path, { level: COMPRESSION_LEVEL }));
      for (const text of textChunks) {
        entry.push(strToU8(text));
        await afterChunk();
      }
      entry.push(new Uint8Array(), true);
    },

    end: () => zip.end(),
  };
}
