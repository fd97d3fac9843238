export const QUICK_ADD_AMOUNTS_ML = [250, 500];
export const MAXIMUM_DAILY_WATER_ML = 10000;
export const WATER_GOAL_RANGE_ML = {minimum: 500, maximum: 5000, step: 250};

/** percent stops at 100 and remainingMl at 0 once totalMl reaches goalMl. */
export function getWaterProgress(totalMl, goalMl) {
  return {
    percent: Math.min(100, Math.floor((totalMl * 100) / goalMl)),
    remainingMl: Math.max(0, goalMl - totalMl),
  };
}
