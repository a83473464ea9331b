export default function ProgramSessionScreen(): null {
  return null;
}
