// SKELETON
export default function DataExportScreen() {
  return null;
}
