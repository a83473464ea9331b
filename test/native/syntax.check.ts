/** The adapters import platform SDKs, so they are parsed and not type-checked. */
import assert from "node:assert/strict";
import { test } from "node:test";

import { XML } from "expo/config-plugins";

import { findFiles, readText, runCommand } from "./projectFiles";

for (const file of [...findFiles("modules", ".swift"), ...findFiles("targets", ".swift")]) {
  test(`swiftc parses ${file}`, () => {
    assert.doesNotThrow(() => runCommand("swiftc", ["-parse", "-parse-as-library", file]));
  });
}

test("ktlint parses and accepts every Kotlin file", () => {
  const files = [...findFiles("modules", ".kt"), ...findFiles("test/native", ".kt")];
  assert.doesNotThrow(() => runCommand("ktlint", files));
});

test("every Android XML file is well-formed", async () => {
  for (const file of findFiles("modules", ".xml")) {
    await assert.doesNotReject(XML.parseXMLAsync(readText(file)), `Malformed XML in ${file}`);
  }
});
