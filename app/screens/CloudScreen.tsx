export default function CloudScreen(): null {
  return null;
}
