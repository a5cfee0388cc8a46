// SKELETON
export default function AgendaScreen() {
  return null;
}
