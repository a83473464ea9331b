export default function VisionBoardScreen(): null {
  return null;
}
