import {v4 as createId} from 'uuid';
import {addDays, getLocalDate} from '../../src/domain/dates';
import {createProfile} from '../../src/queries/profiles';
import {insertSampleBudget} from './sampleBudget';
import {insertSampleDiary} from './sampleDiary';
import {SAMPLE_PROFILES} from './sampleProfiles';
import {insertSampleStories} from './sampleStories';
import {insertSampleTriggers} from './sampleTriggers';
import {insertSampleWellbeing} from './sampleWellbeing';

/** The collector has data in every area, the sensitive wearer has triggers and headaches, and one profile is empty. */
export async function insertSampleProfiles(database, now, locale) {
  const language = locale.startsWith('ar') ? 'ar' : 'en';
  const today = getLocalDate(now);
  const contexts = {};

  for (const [role, profile] of Object.entries(SAMPLE_PROFILES)) {
    const profileId = createId();
    await createProfile(
      database,
      profileId,
      {...profile, name: profile[language], currency: 'SAR'},
      now.toISOString(),
    );
    contexts[role] = {
      database,
      profileId,
      language,
      today,
      getTimestamp: daysAgo =>
        new Date(`${addDays(today, -daysAgo)}T09:00`).toISOString(),
    };
  }

  await insertSampleDiary(contexts.collector);
  await insertSampleBudget(contexts.collector);
  await insertSampleWellbeing(contexts.collector);
  await insertSampleStories(contexts.collector);
  await insertSampleTriggers(contexts.sensitive);
  await database.execute('UPDATE medals SET isCelebrated = 1');
}
