// SKELETON
export default function InAppReminders() {
  return null;
}
