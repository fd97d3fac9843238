import {buildInsertCommand} from './commands';

export function listProfiles(database) {
  return database.execute('SELECT * FROM profiles ORDER BY createdAt, rowid');
}

export function createProfile(
  database,
  profileId,
  {name, emoji, color, currency},
  timestamp,
) {
  return database.executeBatch([
    buildInsertCommand('profiles', {
      id: profileId,
      name: name.trim(),
      emoji,
      color,
      currency,
      createdAt: timestamp,
    }),
  ]);
}

/** monthlyBudgetMinorUnits is in the new currency, or null for no limit. */
export function updateProfile(
  database,
  profileId,
  {name, emoji, color, currency, monthlyBudgetMinorUnits},
) {
  return database.execute(
    'UPDATE profiles SET name = ?, emoji = ?, color = ?, currency = ?, monthlyBudgetMinorUnits = ? WHERE id = ?',
    [name.trim(), emoji, color, currency, monthlyBudgetMinorUnits, profileId],
  );
}

export function setMonthlyBudget(database, profileId, minorUnits) {
  return database.execute(
    'UPDATE profiles SET monthlyBudgetMinorUnits = ? WHERE id = ?',
    [minorUnits, profileId],
  );
}

export function setWaterGoal(database, profileId, waterGoalMl) {
  return database.execute('UPDATE profiles SET waterGoalMl = ? WHERE id = ?', [
    waterGoalMl,
    profileId,
  ]);
}

export function setMedalTimelineVisibility(database, profileId, isVisible) {
  return database.execute(
    'UPDATE profiles SET isMedalTimelineVisible = ? WHERE id = ?',
    [Number(isVisible), profileId],
  );
}

/** Foreign keys cascade to every row of the profile. */
export function deleteProfile(database, profileId) {
  return database.execute('DELETE FROM profiles WHERE id = ?', [profileId]);
}
