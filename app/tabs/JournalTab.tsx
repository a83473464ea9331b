export default function JournalTab(): null {
  return null;
}
