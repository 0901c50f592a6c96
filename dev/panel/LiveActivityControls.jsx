export default function LiveActivityControls() {
  return null;
}
