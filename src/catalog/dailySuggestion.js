import {countDaysBetween} from '../domain/dates';
import {findTriggerNotes} from './headacheRisk';
import {getPerfume} from './lookups';

const SEASON_WEIGHT = 2;
const TIME_WEIGHT = 1;
const UNWORN_WEIGHT = 2;
// A perfume earns the whole UNWORN_WEIGHT after this many days.
const FULL_UNWORN_DAY_COUNT = 30;

function getScore({suitsSeason, suitsTime, unwornDayCount}) {
  const unwornShare = Math.min(
    1,
    (unwornDayCount ?? Infinity) / FULL_UNWORN_DAY_COUNT,
  );
  return (
    SEASON_WEIGHT * Number(suitsSeason) +
    TIME_WEIGHT * Number(suitsTime) +
    UNWORN_WEIGHT * unwornShare
  );
}

/**
 * ownedPerfumes are {perfumeId, lastWornDate}, longest unworn first, which breaks ties.
 * Returns {perfume, suitsSeason, suitsTime, unwornDayCount} or null; unwornDayCount
 * is null for a perfume that was never worn. A perfume with a trigger is never returned.
 */
export function suggestOwnedPerfume(
  catalog,
  ownedPerfumes,
  {today, season, time, triggerNoteIds},
) {
  const candidates = ownedPerfumes
    .map(({perfumeId, lastWornDate}) => {
      const perfume = getPerfume(catalog, perfumeId);
      return {
        perfume,
        suitsSeason: perfume.seasons.includes(season),
        suitsTime: perfume.times.includes(time),
        unwornDayCount:
          lastWornDate && Math.max(0, countDaysBetween(lastWornDate, today)),
      };
    })
    .filter(
      ({perfume}) =>
        !perfume.isUnknown &&
        findTriggerNotes(catalog, perfume, triggerNoteIds).length === 0,
    );
  return (
    candidates.sort((first, second) => getScore(second) - getScore(first))[0] ??
    null
  );
}
