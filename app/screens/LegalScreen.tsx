export default function LegalScreen(): null {
  return null;
}
