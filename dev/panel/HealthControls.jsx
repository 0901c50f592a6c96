export default function HealthControls() {
  return null;
}
