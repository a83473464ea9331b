export default function JournalEntryScreen(): null {
  return null;
}
