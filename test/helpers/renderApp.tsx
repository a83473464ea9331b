import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "@/app/App";

import { findStringsOutsideText, findUnlabeledPressables } from "./screenAudit";
import { createServicesWithData } from "./stores";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let appStateListeners = new Set();

/** Advances the fake timers, so that pending promises settle and React renders their results. */
export async function flushEffects(elapsedMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export async function renderApp(services) {
  appStateListeners = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushEffects();
  await flushEffects();
  return services;
}

/** Renders the app past onboarding, with `data` stored, and returns its services. */
export async function renderAppWithData(data = {}, serviceOverrides = {}) {
  return renderApp(await createServicesWithData(data, serviceOverrides));
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Also fails if the resulting screen has an unlabeled pressable or a string outside a Text. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushEffects();
  expect(findUnlabeledPressables()).toEqual([]);
  expect(findStringsOutsideText()).toEqual([]);
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressControl("tab", name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushEffects();
}

/** `status` is "active" or "background". */
export async function setAppStatus(status) {
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await flushEffects();
}
