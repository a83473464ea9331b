export default function WidgetsTab(): null {
  return null;
}
