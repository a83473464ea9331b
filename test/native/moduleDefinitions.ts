/** Extracts the bridge definition of an Expo module from each of its three languages. */
import ts from "typescript";

import { findCaptures } from "./projectFiles";

interface ModuleDefinition {
  names: string[];
  arityByFunction: Record<string, number>;
  eventNames: string[];
}

const SWIFT_FUNCTION = /AsyncFunction\("(\w+)"\)\s*\{\s*\(([^)]*)\)/g;
/** Requires the arrow even without parameters, as overload resolution of `Coroutine` does. */
const KOTLIN_FUNCTION = /AsyncFunction\("(\w+)"\)\s*(?:Coroutine\s*)?\{([^{}()]*?)->/g;

/** Counts `name: Type` pairs. A trailing Promise is not an argument of the JavaScript call. */
function countParameters(parameterList: string) {
  const types = findCaptures(parameterList, /(?:^|,)\s*\w+:\s*([^,\s]+)/g);
  return types.filter((type) => type !== "Promise").length;
}

function parseNativeDefinition(source: string, functionPattern: RegExp): ModuleDefinition {
  const functions = Array.from(source.matchAll(functionPattern));
  const eventLists = findCaptures(source, /\bEvents\(([^)]*)\)/g);
  return {
    names: findCaptures(source, /\bName\("(\w+)"\)/g),
    arityByFunction: Object.fromEntries(
      functions.map(([, name, parameterList]) => [name, countParameters(parameterList)]),
    ),
    eventNames: findCaptures(eventLists.join(), /"(\w+)"/g).sort(),
  };
}

export function parseSwiftDefinition(source: string) {
  return parseNativeDefinition(source, SWIFT_FUNCTION);
}

export function parseKotlinDefinition(source: string) {
  return parseNativeDefinition(source, KOTLIN_FUNCTION);
}

/** Reads the interface `<name>Module`, in which `addListener` declares the events. */
export function parseTypeScriptDefinition(source: string): ModuleDefinition {
  const names = findCaptures(source, /requireOptionalNativeModule<\w+>\(\s*"(\w+)"/g);
  const methods = ts
    .createSourceFile("index.ts", source, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter((declaration) => declaration.name.text === `${names[0]}Module`)
    .flatMap((declaration) => declaration.members.filter(ts.isMethodSignature));
  const listeners = methods.filter((method) => method.name.getText() === "addListener");
  const functions = methods.filter((method) => !listeners.includes(method));
  return {
    names,
    arityByFunction: Object.fromEntries(
      functions.map((method) => [method.name.getText(), method.parameters.length]),
    ),
    eventNames: listeners
      .flatMap((method) => findCaptures(method.parameters[0].getText(), /"(\w+)"/g))
      .sort(),
  };
}
