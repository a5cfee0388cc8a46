export const fileServices = {
  fileSystem: {
    writeExportFile: async (fileName, content) =>
      URL.createObjectURL(new File([content], fileName)),
  },
  printer: {
    async printToPdf() {
      throw new Error("printer.printToPdf is unavailable in a browser; use `npm run samples`");
    },
  },
  sharing: {
    async shareFile(uri, { title }) {
      Object.assign(document.createElement("a"), { href: uri, download: title }).click();
    },
  },
};
