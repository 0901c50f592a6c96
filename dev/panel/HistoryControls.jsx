export default function HistoryControls() {
  return null;
}
