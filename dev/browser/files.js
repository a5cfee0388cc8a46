export const fileServices = {
  fileSystem: {
    async clearExports() {},
    writeExportFile: async (fileName, content) =>
      URL.createObjectURL(new File([content], fileName)),
    async openExportFile(fileName) {
      const chunks = [];
      return {
        append: (bytes) => void chunks.push(bytes),
        close: () => URL.createObjectURL(new File(chunks, fileName)),
        discard: () => void chunks.splice(0),
      };
    },
  },
  printer: {
    /** A page cannot print to a file, so a scene that needs a PDF exposes `window.printToPdf`. */
    async printToPdf(html) {
      if (!window.printToPdf) throw new Error("window.printToPdf is undefined in this scene");
      return new Uint8Array(await window.printToPdf(html));
    },
  },
  sharing: {
    shareText: (text) => navigator.clipboard.writeText(text),
    async shareFile(uri, { title }) {
      Object.assign(document.createElement("a"), { href: uri, download: title }).click();
    },
  },
};
