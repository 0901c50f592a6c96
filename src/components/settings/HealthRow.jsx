export default function HealthRow() {
  return null;
}
