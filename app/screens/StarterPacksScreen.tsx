export default function StarterPacksScreen(): null {
  return null;
}
