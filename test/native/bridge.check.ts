import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import {
  parseKotlinDefinition,
  parseSwiftDefinition,
  parseTypeScriptDefinition,
} from "./moduleDefinitions";
import { findCaptures, readText } from "./projectFiles";

for (const entry of readdirSync("modules", { withFileTypes: true })) {
  if (!entry.isDirectory()) continue;
  const directory = path.join("modules", entry.name);
  const config = JSON.parse(readText(directory, "expo-module.config.json"));
  const [swiftClass] = config.apple.modules;
  const [kotlinClass] = config.android.modules;
  const expectedDefinition = parseTypeScriptDefinition(readText(directory, "index.ts"));
  const swiftSource = readText(directory, "ios", `${swiftClass}.swift`);
  const kotlinPath = `${kotlinClass.replaceAll(".", "/")}.kt`;
  const kotlinSource = readText(directory, "android/src/main/java", kotlinPath);

  test(`${entry.name}: index.ts declares at least one function`, () => {
    assert.notDeepEqual(expectedDefinition.arityByFunction, {});
  });

  test(`${entry.name}: Swift has the name, functions, arity and events of index.ts`, () => {
    assert.deepEqual(parseSwiftDefinition(swiftSource), expectedDefinition);
  });

  test(`${entry.name}: Kotlin has the name, functions, arity and events of index.ts`, () => {
    assert.deepEqual(parseKotlinDefinition(kotlinSource), expectedDefinition);
  });

  test(`${entry.name}: Swift declares the class that the module config names`, () => {
    assert.deepEqual(findCaptures(swiftSource, /class (\w+): Module\b/g), [swiftClass]);
  });

  test(`${entry.name}: Kotlin declares the class that the module config names`, () => {
    const [packageName] = findCaptures(kotlinSource, /^package (\S+)/gm);
    const [className] = findCaptures(kotlinSource, /class (\w+) : Module\(\)/g);
    assert.equal(`${packageName}.${className}`, kotlinClass);
  });
}
