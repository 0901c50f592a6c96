export default function DeleteAllRow() {
  return null;
}
