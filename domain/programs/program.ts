import { z } from "zod";

import programData from "@/assets/data/programs.json";
import { PROGRAM_TINT_NAMES } from "@/constants/programs";
import { WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import { idSchema } from "@/domain/fieldSchemas";

const textSchema = z.string().min(1);

const programStepSchema = z.object({ id: idSchema, prompt: textSchema, affirmation: textSchema });

const programDaySchema = z.object({
  day: z.int().positive(),
  title: textSchema,
  introduction: textSchema,
  steps: z.array(programStepSchema).min(2).max(3),
});

const programSchema = z.object({
  id: z.uuid(),
  title: textSchema,
  tagline: textSchema,
  description: textSchema,
  closingMessage: textSchema,
  tint: z.enum(PROGRAM_TINT_NAMES),
  glyphId: z.enum(WIDGET_GLYPHS.map(({ id }) => id)),
  minutesPerDay: z.int().positive(),
  isPremium: z.literal(true),
  days: z.array(programDaySchema).min(1),
});

export type ProgramStep = z.infer<typeof programStepSchema>;
export type ProgramDay = z.infer<typeof programDaySchema>;
export type Program = z.infer<typeof programSchema>;

/** A step with the day and the program that contain it. */
export interface StepLocation {
  program: Program;
  day: ProgramDay;
  step: ProgramStep;
}

/** Progress and journal entries store program and step ids, so a released id never changes. */
export const PROGRAMS: readonly Program[] = z.array(programSchema).parse(programData);

function findProgram(programId: string | null): Program | undefined {
  return PROGRAMS.find(({ id }) => id === programId);
}

/** Throws for an unknown id. Use `findStepLocation` for an id that comes from stored data. */
export function getProgram(programId: string): Program {
  const program = findProgram(programId);
  if (!program) throw new Error(`Unknown programId: ${programId}`);
  return program;
}

export function listStepLocations(program: Program): StepLocation[] {
  return program.days.flatMap((day) => day.steps.map((step) => ({ program, day, step })));
}

export function findStepLocation(reference: {
  programId: string | null;
  stepId: string | null;
}): StepLocation | undefined {
  const program = findProgram(reference.programId);
  return program && listStepLocations(program).find(({ step }) => step.id === reference.stepId);
}

/** Returns, for example, "A Kinder Voice · Day 3". */
export function formatProgramDay({ program, day }: StepLocation): string {
  return `${program.title} · Day ${day.day}`;
}

export function formatProgramLength({ days, minutesPerDay }: Program): string {
  return `${days.length} days · ${minutesPerDay} minutes a day`;
}
