import account from './account.json';
import chapter from './chapter.json';
import common from './common.json';
import library from './library.json';
import moderation from './moderation.json';
import parent from './parent.json';
import photo from './photo.json';
import planner from './planner.json';
import predictive from './predictive.json';
import profile from './profile.json';
import progress from './progress.json';
import scan from './scan.json';
import session from './session.json';
import study from './study.json';
import sync from './sync.json';
import timetable from './timetable.json';

/** French text, by i18next namespace. */
export const fr = {
  account,
  chapter,
  common,
  library,
  moderation,
  parent,
  photo,
  planner,
  predictive,
  profile,
  progress,
  scan,
  session,
  study,
  sync,
  timetable,
};
