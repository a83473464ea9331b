export default function BackupReminder(): null {
  return null;
}
