/** Runs every *.check.ts file in this directory with Node's test runner, and prints the totals. */
import { readdirSync } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { run } from "node:test";
import { spec as SpecReporter } from "node:test/reporters";

async function runNativeChecks() {
  const files = readdirSync(__dirname)
    .filter((name) => name.endsWith(".check.ts"))
    .map((name) => path.join(__dirname, name));
  const counts = { passed: 0, failed: 0 };
  const events = run({ files, concurrency: 2 });
  events.on("test:pass", () => counts.passed++);
  events.on("test:fail", () => counts.failed++);
  await pipeline(events, new SpecReporter(), process.stdout, { end: false });
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  process.exitCode = counts.failed === 0 && counts.passed > 0 ? 0 : 1;
}

void runNativeChecks();
