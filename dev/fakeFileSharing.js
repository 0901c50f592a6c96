/**
 * A `fileSharing` adapter over an in-memory cache. `sharedFiles` lists what reached the share
 * sheet as `{ fileName, content }`; the content of a PDF is its HTML.
 */
export function createFakeFileSharing() {
  const cachedFiles = new Map();
  const sharedFiles = [];
  let failingOperation = null;

  function throwIfFailing(operation, fileName) {
    if (operation === failingOperation) throw new Error(`Cannot ${operation} "${fileName}"`);
  }

  async function writeText(fileName, text) {
    throwIfFailing("write", fileName);
    cachedFiles.set(fileName, text);
  }

  return {
    writeText,
    printPdf: writeText,
    readFontBase64: async (fontFamily) => btoa(fontFamily),
    removeFiles: async () => cachedFiles.clear(),
    async shareFile(fileName) {
      throwIfFailing("share", fileName);
      sharedFiles.push({ fileName, content: cachedFiles.get(fileName) });
    },

    cachedFiles,
    sharedFiles,
    /** `operation` is "write", "share" or null. */
    setFailingOperation(operation) {
      failingOperation = operation;
    },
  };
}
