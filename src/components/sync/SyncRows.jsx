export default function SyncRows() {
  return null;
}
