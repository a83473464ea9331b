import { affirmationSchema } from "@/domain/collection/affirmation";
import { journalRecordSchema } from "@/domain/journal/journalEntry";
import { findStepLocation, listStepLocations, PROGRAMS } from "@/domain/programs/program";

const MEDICAL_TERMS =
  /\b(anxiety|depress|therap|treatment|cure|heal(s|ing|ed)?\b|trauma|insomnia|symptom|diagnos|disorder|clinical|cortisol|proven|scientif)/i;

const steps = PROGRAMS.flatMap(listStepLocations).map(({ step }) => step);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test("has three programs of 7 days and one of 21", () => {
  expect(PROGRAMS.map(({ days }) => days.length)).toEqual([7, 7, 7, 21]);
});

test.each(PROGRAMS)("numbers the days of $title consecutively from 1", ({ days }) => {
  expect(days.map(({ day }) => day)).toEqual(days.map((_, index) => index + 1));
});

test("has 2 or 3 steps in each day", () => {
  const stepCounts = PROGRAMS.flatMap(({ days }) => days.map((day) => day.steps.length));
  expect(new Set(stepCounts)).toEqual(new Set([2, 3]));
});

test("has unique program ids", () => {
  expect(findDuplicates(PROGRAMS.map(({ id }) => id))).toEqual([]);
});

test.each(["id", "prompt", "affirmation"])("repeats no step %s", (field) => {
  expect(findDuplicates(steps.map((step) => step[field]))).toEqual([]);
});

test("uses no medical term", () => {
  expect(JSON.stringify(PROGRAMS).match(MEDICAL_TERMS)).toBeNull();
});

test("has only prompts that a journal entry can store", () => {
  const promptSchema = journalRecordSchema.shape.prompt;
  expect(steps.filter(({ prompt }) => !promptSchema.safeParse(prompt).success)).toEqual([]);
});

test("has only affirmations that the collection accepts", () => {
  const textSchema = affirmationSchema.shape.text;
  expect(steps.filter(({ affirmation }) => !textSchema.safeParse(affirmation).success)).toEqual([]);
});

test("has only affirmations that are equal in composed and decomposed form", () => {
  const texts = steps.map(({ affirmation }) => affirmation);
  expect(texts.map((text) => text.normalize("NFD"))).toEqual(texts);
});

test("findStepLocation returns undefined for an unknown programId", () => {
  expect(findStepLocation({ programId: "unknown", stepId: steps[0].id })).toBeUndefined();
});
