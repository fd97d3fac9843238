import {v4 as createId} from 'uuid';
import {addDays} from '../../src/domain/dates';
import {createTimestamp} from '../../src/domain/times';
import {saveMeditationSession} from '../../src/queries/meditationSessions';
import {saveNutritionNote} from '../../src/queries/nutritionNotes';
import {markProgramDayDone} from '../../src/queries/programProgress';
import {saveSleepTimes} from '../../src/queries/sleepLogs';
import {addWaterLog} from '../../src/queries/waterLogs';

// In both lists the index is the number of days ago.
const WATER_AMOUNTS_ML = [
  [500, 250, 500],
  [500, 500, 500, 500],
  [500, 500, 250, 500],
  [500, 500, 500, 500, 250],
  [500, 500],
  [500, 500, 500, 500],
  [500, 250, 500, 250],
];
const SLEEP_TIMES = [
  ['23:00', '06:30'],
  ['00:15', '06:45'],
  ['23:10', '07:25'],
  ['23:30', '06:30'],
  ['00:40', '06:20'],
  ['22:45', '06:45'],
  ['23:20', '06:35'],
  ['23:45', '07:00'],
];
const WATER_TIMES = ['06:50', '08:15', '09:40', '13:30', '18:00'];
const MEDITATION_SESSIONS = [
  {daysAgo: 1, minutes: 15},
  {daysAgo: 2, minutes: 10},
  {daysAgo: 4, minutes: 10},
  {daysAgo: 6, minutes: 5},
  {daysAgo: 9, minutes: 2},
];
const NUTRITION_NOTES = [
  {
    daysAgo: 3,
    en: 'Lentil soup with cumin and lemon. Make a bigger pot next time.',
    ar: 'شوربة عدس بالكمون والليمون. في المرة القادمة قِدر أكبر.',
  },
  {
    daysAgo: 1,
    en: 'Grilled hammour with rice and rocket salad. A late coffee kept me up, so none after four.',
    ar: 'هامور مشوي مع أرز وسلطة جرجير. قهوة المساء أطالت السهر، فلا قهوة بعد الرابعة.',
  },
  {
    daysAgo: 0,
    en: 'Ful medames with tomato and olive oil for breakfast.',
    ar: 'فول بالطماطم وزيت الزيتون على الفطور.',
  },
  {
    daysAgo: 0,
    en: 'Three dates with cardamom coffee.',
    ar: 'ثلاث تمرات مع قهوة بالهيل.',
  },
];
const DONE_DAY_COUNTS = {
  'daily-walk': 4,
  'calmer-evenings': 5,
  'first-breaths': 7,
};

export async function insertSampleWellbeing({
  database,
  profileId,
  language,
  today,
  getTimestamp,
}) {
  for (const [daysAgo, amounts] of WATER_AMOUNTS_ML.entries()) {
    const date = addDays(today, -daysAgo);
    for (const [index, ml] of amounts.entries()) {
      const timestamp = createTimestamp(date, WATER_TIMES[index]);
      await addWaterLog(
        database,
        profileId,
        {id: createId(), date, ml},
        timestamp,
      );
    }
  }

  for (const [daysAgo, [bedTime, wakeTime]] of SLEEP_TIMES.entries()) {
    const date = addDays(today, -daysAgo);
    await saveSleepTimes(database, profileId, {
      id: createId(),
      date,
      bedTime,
      wakeTime,
    });
  }

  for (const {daysAgo, minutes} of MEDITATION_SESSIONS) {
    const session = {id: createId(), startedAt: getTimestamp(daysAgo), minutes};
    await saveMeditationSession(database, profileId, session);
  }

  for (const {daysAgo, ...texts} of NUTRITION_NOTES) {
    const note = {
      id: createId(),
      date: addDays(today, -daysAgo),
      text: texts[language],
    };
    await saveNutritionNote(database, profileId, note, getTimestamp(daysAgo));
  }

  for (const [programId, dayCount] of Object.entries(DONE_DAY_COUNTS)) {
    for (let day = 1; day <= dayCount; day += 1) {
      const timestamp = getTimestamp(dayCount - day + 1);
      await markProgramDayDone(
        database,
        profileId,
        {programId, day},
        timestamp,
      );
    }
  }
}
