// SKELETON
export default function AppointmentsFigure() {
  return null;
}
