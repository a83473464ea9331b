import { screen } from "@testing-library/react-native";

import { STEP_CHANGE_DELAY_MS } from "@/constants/programs";
import { createKinderVoiceProgress, KINDER_VOICE_LOCATIONS } from "@/test/helpers/journalRecords";
import { renderPremiumApp, setOwnedPlan } from "@/test/helpers/premium";
import { enterText, flushEffects, openTab, pressButton } from "@/test/helpers/renderApp";

const FIRST_STEP = KINDER_VOICE_LOCATIONS[0].step;

async function openProgram(completedStepCount = 0) {
  const programProgress = createKinderVoiceProgress(completedStepCount);
  const services = await renderPremiumApp({ programProgress });
  await openTab("Practice");
  await pressButton(/^A Kinder Voice/);
  return services;
}

async function openFirstStep() {
  const services = await openProgram();
  await pressButton("Begin day 1");
  return services;
}

async function saveReflection(text) {
  await enterText("Your reflection", text);
  await pressButton("Save to journal");
  await flushEffects(STEP_CHANGE_DELAY_MS);
}

async function returnToJournal() {
  await pressButton("Back");
  await pressButton("Back");
  await openTab("Journal");
}

function getProgramRowLabels() {
  const rows = screen.queryAllByRole("button", { name: /A Kinder Voice · Day 1$/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

test("the list shows the current day", async () => {
  await openProgram(7);
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "A Kinder Voice, Day 4 of 7" })).toBeOnTheScreen();
});

test("Continue opens the first incomplete step", async () => {
  await openProgram(3);
  await pressButton("Continue day 2");
  const expectedPrompt = KINDER_VOICE_LOCATIONS[3].step.prompt;
  expect(screen.getByRole("heading", { name: expectedPrompt })).toBeOnTheScreen();
});

test("completing a step without writing creates no entry", async () => {
  await openFirstStep();
  await pressButton("Complete without writing");
  await flushEffects(STEP_CHANGE_DELAY_MS);
  await returnToJournal();
  expect(screen.getByRole("button", { name: "Answer this prompt" })).toBeOnTheScreen();
});

test("a double tap completes only one step", async () => {
  await openFirstStep();
  await pressButton("Complete without writing");
  await pressButton("Complete without writing");
  expect(screen.getByText("Step 2 of 2")).toBeOnTheScreen();
});

test("the last step of a day shows the day's completion state", async () => {
  await openProgram(1);
  await pressButton("Continue day 1");
  await pressButton("Complete without writing");
  expect(screen.getByRole("heading", { name: "Day 1 complete" })).toBeOnTheScreen();
});

test("the last step of the program shows the program's completion state", async () => {
  await openProgram(KINDER_VOICE_LOCATIONS.length - 1);
  await pressButton("Continue day 7");
  await saveReflection("Keep going");
  expect(screen.getByRole("heading", { name: "Program complete" })).toBeOnTheScreen();
});

test("adds the step's affirmation to the collection", async () => {
  await openFirstStep();
  await pressButton(/^Add to collection/);
  await returnToJournal();
  await openTab("Collection");
  expect(screen.getByText(FIRST_STEP.affirmation)).toBeOnTheScreen();
});

test("does not offer an affirmation that is already in the collection", async () => {
  await openFirstStep();
  await pressButton(/^Add to collection/);
  expect(screen.queryByRole("button", { name: /^Add to collection/ })).toBeNull();
});

test("restores an unsaved reflection when the step is reopened", async () => {
  await openFirstStep();
  await enterText("Your reflection", "Half a thought");
  await pressButton("Back");
  await pressButton("Begin day 1");
  expect(screen.getByLabelText("Your reflection")).toHaveDisplayValue("Half a thought");
});

test("stays on the step with its text after a failed write", async () => {
  const services = await openFirstStep();
  services.keyValueStorage.remainingWriteCount = 0;
  await saveReflection("Important words");
  expect(screen.getByLabelText("Your reflection")).toHaveDisplayValue("Important words");
});

test("saving a step twice in one run makes one entry", async () => {
  await openFirstStep();
  await saveReflection("First version");
  await pressButton("Back");
  await pressButton(/^Step 1, complete/);
  await saveReflection("Second version");
  await returnToJournal();
  expect(getProgramRowLabels()).toEqual([expect.stringContaining("Second version")]);
});

test("saving a step after Restart adds an entry and keeps the old one", async () => {
  const services = await openFirstStep();
  await saveReflection("First run");
  await pressButton("Back");
  await pressButton("Restart program");
  await pressButton("Restart");
  services.clock.setNow(new Date(2027, 0, 11, 18, 0));
  await pressButton("Begin day 1");
  await saveReflection("Second run");
  await returnToJournal();
  expect(getProgramRowLabels()).toEqual([
    expect.stringContaining("Second run"),
    expect.stringContaining("First run"),
  ]);
});

test("keeps the progress when Restart is cancelled", async () => {
  await openProgram(7);
  await pressButton("Restart program");
  await pressButton("Cancel");
  expect(screen.getByRole("button", { name: "Continue day 4" })).toBeOnTheScreen();
});

test("a reflection that was typed before premium lapsed can be saved from the Journal", async () => {
  const services = await openFirstStep();
  await enterText("Your reflection", "Still mine");
  await setOwnedPlan(services, "none");
  await returnToJournal();
  await pressButton(/^Draft, Still mine/);
  await pressButton("Save");
  expect(getProgramRowLabels()).toEqual([expect.stringContaining("2027, Still mine")]);
});
