export default function WidgetBuilderScreen(): null {
  return null;
}
