/** A medal is earned once its metric reaches its target. */
export const MEDALS = [
  {code: 'first_wear', metric: 'entryCount', target: 1},
  {code: 'streak_7', metric: 'streakLength', target: 7},
  {code: 'variety_10', metric: 'wornPerfumeCount', target: 10},
  {code: 'streak_30', metric: 'streakLength', target: 30},
  {code: 'collector_25', metric: 'ownedCount', target: 25},
];
