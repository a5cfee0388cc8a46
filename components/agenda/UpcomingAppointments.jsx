// SKELETON
export default function UpcomingAppointments() {
  return null;
}
