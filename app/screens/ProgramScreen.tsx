export default function ProgramScreen(): null {
  return null;
}
