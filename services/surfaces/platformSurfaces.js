import { Platform } from "react-native";

// Each adapter needs native modules that the other platform lacks, hence `require`.
export const platformSurfaces =
  Platform.OS === "ios" ? require("./iosSurfaces.js") : require("./androidSurfaces.jsx");
