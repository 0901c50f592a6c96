export default function StoreControls() {
  return null;
}
