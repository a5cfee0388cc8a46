import { shareAsync } from "expo-sharing";

export const sharing = {
  shareFile: (uri, { mimeType, uti, title }) =>
    shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title }),
};
