export default function CloudPreviewCard(): null {
  return null;
}
