export default function BackupScreen(): null {
  return null;
}
