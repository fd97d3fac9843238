/** Records the requested state in `isActive`; the preview holds no wake lock. */
export function createKeepAwake() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
