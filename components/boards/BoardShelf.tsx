export default function BoardShelf(): null {
  return null;
}
