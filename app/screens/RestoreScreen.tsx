export default function RestoreScreen(): null {
  return null;
}
