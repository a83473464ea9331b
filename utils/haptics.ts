import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playLightHaptic(): void {
  // A device without a vibration motor rejects, and the action needs no feedback to succeed.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
