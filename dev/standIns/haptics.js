/* eslint-env browser */

const VIBRATION_DURATION_MS = 60;

export function createHaptics() {
  return {
    notifySuccess() {
      globalThis.navigator?.vibrate?.(VIBRATION_DURATION_MS);
    },
  };
}
