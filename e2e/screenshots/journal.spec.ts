import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { captureScreen } from "@/e2e/helpers/screenshots";

async function openJournal(page, settings) {
  await openApp(page, settings);
  await openTab(page, "Journal");
}

test("archive and search", async ({ page }) => {
  await openJournal(page);
  await captureScreen(page, "journal");
  await page.getByRole("searchbox").fill("calm");
  await captureScreen(page, "journal-search");
  await page.getByRole("searchbox").fill("zeppelin");
  await captureScreen(page, "journal-no-results");
});

test("empty journal and new entry", async ({ page }) => {
  await openJournal(page, { data: "empty" });
  await captureScreen(page, "journal-empty");
  await pressButton(page, "Answer this prompt");
  await captureScreen(page, "entry-new");
  await pressButton(page, /Jan 11, 2027/);
  await captureScreen(page, "entry-date");
});

test("saved entry", async ({ page }) => {
  await openJournal(page);
  await pressButton(page, /Before the house woke up/);
  await captureScreen(page, "entry");
  await pressButton(page, "Delete entry");
  await captureScreen(page, "entry-delete");
});

test("edited program entry", async ({ page }) => {
  await openJournal(page);
  await pressButton(page, /What I would tell a friend/);
  await getControl(page, "textbox", "Entry").fill("That being tired is not the same as failing.");
  await captureScreen(page, "entry-program");
});

test("entry errors", async ({ page }) => {
  await openJournal(page);
  await pressButton(page, "New entry");
  const body = getControl(page, "textbox", "Entry");
  await body.fill("A long day, written out in full. ".repeat(320));
  await captureScreen(page, "entry-too-long");
  await body.fill("The words that matter.");
  await body.fill("Far too much. ".repeat(30_000));
  await captureScreen(page, "entry-too-large");
  await setDevSettings(page, { storageWrites: "fail" });
  await body.fill("The words that matter most.");
  await pressButton(page, "Save");
  await captureScreen(page, "entry-write-error");
});

test("extreme entries", async ({ page }) => {
  await openJournal(page, { data: "extreme" });
  await captureScreen(page, "journal-extreme");
  await pressButton(page, /^Monday, January 11/);
  await captureScreen(page, "entry-extreme");
});

test("read error", async ({ page }) => {
  await openApp(page);
  await page.goto("/?storageReads=failJournal");
  await openTab(page, "Journal");
  await getControl(page, "button", "Retry").waitFor();
  await captureScreen(page, "journal-read-error");
});
