import { Directory, File, Paths } from "expo-file-system";

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

export const fileSystem = {
  /** Writes text or bytes to a file meant for sharing, and returns its URI. */
  async writeExportFile(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },

  async clearExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
