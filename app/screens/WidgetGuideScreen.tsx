export default function WidgetGuideScreen(): null {
  return null;
}
