import {
  findFollowingStep,
  formatProgramPosition,
  getProgramStatus,
  markStepCompleted,
  startNextRun,
} from "@/domain/programs/programProgress";
import { TEST_NOW } from "@/test/fakes/fakeServices";
import {
  createKinderVoiceProgress,
  KINDER_VOICE,
  KINDER_VOICE_LOCATIONS,
} from "@/test/helpers/journalRecords";

const [firstLocation, secondLocation] = KINDER_VOICE_LOCATIONS;

function getStatusAfter(stepCount) {
  return getProgramStatus(createKinderVoiceProgress(stepCount), KINDER_VOICE);
}

test.each([
  [1, "Day 1 of 7"],
  [2, "Day 2 of 7"],
  [16, "Complete"],
])("formats the position after %i steps as %s", (stepCount, expected) => {
  expect(formatProgramPosition(getStatusAfter(stepCount))).toBe(expected);
});

test("ignores a completed step id that the program does not have", () => {
  const [progress] = createKinderVoiceProgress(0);
  const status = getProgramStatus([{ ...progress, completedStepIds: ["unknown"] }], KINDER_VOICE);
  expect(status).toMatchObject({ isStarted: false, completedFraction: 0 });
});

test("stores a step id once when the step is completed twice", () => {
  const [progress] = markStepCompleted(createKinderVoiceProgress(1), firstLocation, TEST_NOW);
  expect(progress.completedStepIds).toEqual([firstLocation.step.id]);
});

test("startNextRun clears the completed steps and increments runNumber", () => {
  const [progress] = startNextRun(createKinderVoiceProgress(5), KINDER_VOICE, TEST_NOW);
  expect(progress).toMatchObject({ completedStepIds: [], runNumber: 2 });
});

describe("findFollowingStep", () => {
  test("returns the next step of the day", () => {
    expect(findFollowingStep(getStatusAfter(0), firstLocation)).toBe(secondLocation.step);
  });

  test("returns an incomplete earlier step after the last step", () => {
    expect(findFollowingStep(getStatusAfter(0), secondLocation)).toBe(firstLocation.step);
  });

  test("returns undefined after the last step when the others are complete", () => {
    expect(findFollowingStep(getStatusAfter(1), secondLocation)).toBeUndefined();
  });
});
