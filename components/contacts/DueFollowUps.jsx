// SKELETON
export default function DueFollowUps() {
  return null;
}
