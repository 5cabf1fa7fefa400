import adventures from './adventures.json';
import backup from './backup.json';
import campaigns from './campaigns.json';
import checks from './checks.json';
import common from './common.json';
import dice from './dice.json';
import drafts from './drafts.json';
import dropOut from './dropOut.json';
import editor from './editor.json';
import errors from './errors.json';
import factions from './factions.json';
import home from './home.json';
import imports from './imports.json';
import library from './library.json';
import playerView from './playerView.json';
import plots from './plots.json';
import print from './print.json';
import prose from './prose.json';
import relationships from './relationships.json';
import roles from './roles.json';
import scenarios from './scenarios.json';
import schedule from './schedule.json';
import search from './search.json';
import session from './session.json';
import settings from './settings.json';
import trash from './trash.json';

export default {
  adventures,
  backup,
  campaigns,
  checks,
  common,
  dice,
  drafts,
  dropOut,
  editor,
  errors,
  factions,
  home,
  imports,
  library,
  playerView,
  plots,
  print,
  prose,
  relationships,
  roles,
  scenarios,
  schedule,
  search,
  session,
  settings,
  trash,
};
