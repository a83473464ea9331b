export default function StarterPackScreen(): null {
  return null;
}
