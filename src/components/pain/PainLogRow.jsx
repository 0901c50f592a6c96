export default function PainLogRow() {
  return null;
}
