export default function ExportRow() {
  return null;
}
