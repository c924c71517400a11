import backup from './backup.json';
import childEditor from './childEditor.json';
import childHome from './childHome.json';
import choreEditor from './choreEditor.json';
import chores from './chores.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import explainer from './explainer.json';
import goals from './goals.json';
import grow from './grow.json';
import ledger from './ledger.json';
import onboarding from './onboarding.json';
import pin from './pin.json';
import profiles from './profiles.json';
import review from './review.json';
import settings from './settings.json';
import statement from './statement.json';
import suggestions from './suggestions.json';
import time from './time.json';
import validation from './validation.json';
import work from './work.json';

export const en = {
  backup,
  childEditor,
  childHome,
  choreEditor,
  chores,
  common,
  dashboard,
  errors,
  explainer,
  goals,
  grow,
  ledger,
  onboarding,
  pin,
  profiles,
  review,
  settings,
  statement,
  suggestions,
  time,
  validation,
  work,
};
