import { PROGRAM_TINTS } from "@/constants/programs";
import { useTheme } from "@/contexts/ThemeContext";
import type { Program } from "@/domain/programs/program";

export function useProgramTint(program: Program): string {
  const { lightColor, darkColor } = PROGRAM_TINTS[program.tint];
  return useTheme().isDark ? darkColor : lightColor;
}
