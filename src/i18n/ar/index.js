import about from './about.json';
import browse from './browse.json';
import budget from './budget.json';
import cards from './cards.json';
import collection from './collection.json';
import common from './common.json';
import currencies from './currencies.json';
import customPerfume from './customPerfume.json';
import dates from './dates.json';
import home from './home.json';
import insights from './insights.json';
import knowledge from './knowledge.json';
import medals from './medals.json';
import more from './more.json';
import perfume from './perfume.json';
import profiles from './profiles.json';
import search from './search.json';
import settings from './settings.json';
import triggers from './triggers.json';
import wear from './wear.json';
import wellbeing from './wellbeing.json';

export default {
  about,
  browse,
  budget,
  cards,
  collection,
  common,
  currencies,
  customPerfume,
  dates,
  home,
  insights,
  knowledge,
  medals,
  more,
  perfume,
  profiles,
  search,
  settings,
  triggers,
  wear,
  wellbeing,
};
