export default function WidgetContactSheet(): null {
  return null;
}
