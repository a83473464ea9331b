export default function WidgetSynchronizer(): null {
  return null;
}
