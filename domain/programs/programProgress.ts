import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";

import {
  listStepLocations,
  type Program,
  type ProgramDay,
  type ProgramStep,
  type StepLocation,
} from "./program";

const FIRST_RUN_NUMBER = 1;
const MAX_COMPLETED_STEP_COUNT = 1000;

export const programProgressSchema = z.object({
  programId: idSchema,
  completedStepIds: z.array(idSchema).max(MAX_COMPLETED_STEP_COUNT),
  /** Increases with each restart. A step has one journal entry per run. */
  runNumber: z.int().positive().default(FIRST_RUN_NUMBER),
  startedAt: dateTimeSchema,
  lastSessionAt: dateTimeSchema,
});

export type ProgramProgress = z.infer<typeof programProgressSchema>;

export const PROGRESS_SECTION_NAMES = ["programProgress"] as const;

/** The position of the user in the current run of a program. */
export interface ProgramStatus {
  runNumber: number;
  isStarted: boolean;
  completedStepIds: ReadonlySet<string>;
  /** From 0 to 1. */
  completedFraction: number;
  /** The first incomplete step, or null when the program is complete. */
  nextLocation: StepLocation | null;
}

function findProgress(
  progressList: readonly ProgramProgress[],
  programId: string,
): ProgramProgress | undefined {
  return progressList.find((progress) => progress.programId === programId);
}

function replaceProgress(
  progressList: readonly ProgramProgress[],
  progress: ProgramProgress,
): ProgramProgress[] {
  return [...progressList.filter(({ programId }) => programId !== progress.programId), progress];
}

function createProgress(programId: string, runNumber: number, now: Date): ProgramProgress {
  const startedAt = now.toISOString();
  return { programId, completedStepIds: [], runNumber, startedAt, lastSessionAt: startedAt };
}

/** Ignores stored step ids that `program` does not have. */
export function getProgramStatus(
  progressList: readonly ProgramProgress[],
  program: Program,
): ProgramStatus {
  const progress = findProgress(progressList, program.id);
  const completedStepIds = new Set(progress?.completedStepIds);
  const locations = listStepLocations(program);
  const remainingLocations = locations.filter(({ step }) => !completedStepIds.has(step.id));
  return {
    runNumber: progress?.runNumber ?? FIRST_RUN_NUMBER,
    isStarted: remainingLocations.length < locations.length,
    completedStepIds,
    completedFraction: 1 - remainingLocations.length / locations.length,
    nextLocation: remainingLocations[0] ?? null,
  };
}

/** Returns, for example, "Day 4 of 7". */
export function formatProgramPosition({ nextLocation }: ProgramStatus): string {
  if (!nextLocation) return "Complete";
  return `Day ${nextLocation.day.day} of ${nextLocation.program.days.length}`;
}

export function countCompletedSteps(status: ProgramStatus, day: ProgramDay): number {
  return day.steps.filter(({ id }) => status.completedStepIds.has(id)).length;
}

/** Returns the step after `step`, else an earlier incomplete one, else undefined: the day is over. */
export function findFollowingStep(
  status: ProgramStatus,
  { day, step }: StepLocation,
): ProgramStep | undefined {
  const stepIndex = day.steps.indexOf(step);
  const earlierSteps = day.steps.slice(0, stepIndex);
  return (
    day.steps[stepIndex + 1] ?? earlierSteps.find(({ id }) => !status.completedStepIds.has(id))
  );
}

export function markStepCompleted(
  progressList: readonly ProgramProgress[],
  { program, step }: StepLocation,
  now: Date,
): ProgramProgress[] {
  const progress =
    findProgress(progressList, program.id) ?? createProgress(program.id, FIRST_RUN_NUMBER, now);
  return replaceProgress(progressList, {
    ...progress,
    completedStepIds: [...new Set([...progress.completedStepIds, step.id])],
    lastSessionAt: now.toISOString(),
  });
}

export function startNextRun(
  progressList: readonly ProgramProgress[],
  program: Program,
  now: Date,
): ProgramProgress[] {
  const { runNumber } = getProgramStatus(progressList, program);
  return replaceProgress(progressList, createProgress(program.id, runNumber + 1, now));
}
