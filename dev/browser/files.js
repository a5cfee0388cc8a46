export const fileServices = {
  fileSystem: {
    async clearExports() {},
    writeExportFile: async (fileName, content) =>
      URL.createObjectURL(new File([content], fileName)),
  },
  printer: {
    async printToPdf() {
      throw new Error("printer.printToPdf is unavailable in a browser; use `npm run samples`");
    },
  },
  sharing: {
    shareText: (text) => navigator.clipboard.writeText(text),
    async shareFile(uri, { title }) {
      Object.assign(document.createElement("a"), { href: uri, download: title }).click();
    },
  },
};
