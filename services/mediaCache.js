import { Directory, File, Paths } from "expo-file-system";

const ROOT_DIRECTORY = "media";

function getFile(localUri) {
  return new File(Paths.document, ROOT_DIRECTORY, localUri);
}

function getDirectory(uid) {
  return new Directory(Paths.document, ROOT_DIRECTORY, uid);
}

/**
 * Images in the document directory. A `localUri` is the relative reference `uid/fileName`, because
 * iOS changes that directory's absolute path at each app update.
 */
export const mediaCache = {
  has: async (localUri) => getFile(localUri).exists,
  readBytes: (localUri) => getFile(localUri).bytes(),
  readBase64: (localUri) => getFile(localUri).base64(),

  /** Resolves to an absolute URI, which is valid until the app exits and must not be stored. */
  resolveUri: async (localUri) => getFile(localUri).uri,

  /** Writes through a temporary file, so that an interruption leaves no truncated image. */
  async write(localUri, bytes) {
    const temporaryFile = getFile(`${localUri}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(getFile(localUri), { overwrite: true });
  },

  async remove(localUri) {
    const file = getFile(localUri);
    if (file.exists) file.delete();
  },

  /** Resolves to the `localUri` of each file of the account `uid`. */
  async list(uid) {
    const directory = getDirectory(uid);
    return directory.exists ? directory.list().map(({ name }) => `${uid}/${name}`) : [];
  },

  async clear(uid) {
    const directory = getDirectory(uid);
    if (directory.exists) directory.delete();
  },
};
