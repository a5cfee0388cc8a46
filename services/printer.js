import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { A4_POINTS, MARGIN_POINTS } from "../lib/export/pageGeometry.js";

export const printer = {
  /** Returns the bytes of an A4 PDF. iOS takes its margins from here, Android from `@page`. */
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
