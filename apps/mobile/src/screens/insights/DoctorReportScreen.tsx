// SKELETON
export function DoctorReportScreen() {
  return null;
}
