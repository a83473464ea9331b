export default function ProgramList(): null {
  return null;
}
