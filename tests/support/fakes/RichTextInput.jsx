// SKELETON
export default function RichTextInput() {
  return null;
}
