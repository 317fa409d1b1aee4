import type { Catalog } from '../types';

import { account } from './account.strings';
import { backup } from './backup.strings';
import { budgets } from './budgets.strings';
import { categories } from './categories.strings';
import { common } from './common.strings';
import { currencies } from './currencies.strings';
import { defaultCategories } from './defaultCategories.strings';
import { drafts } from './drafts.strings';
import { entry } from './entry.strings';
import { goals } from './goals.strings';
import { history } from './history.strings';
import { home } from './home.strings';
import { ledgers } from './ledgers.strings';
import { onboarding } from './onboarding.strings';
import { paywall } from './paywall.strings';
import { photos } from './photos.strings';
import { reminder } from './reminder.strings';
import { repeats } from './repeats.strings';
import { reports } from './reports.strings';
import { settings } from './settings.strings';
import { shell } from './shell.strings';
import { signIn } from './signIn.strings';
import { smart } from './smart.strings';
import { themes } from './themes.strings';
import { tips } from './tips.strings';
import { validation } from './validation.strings';

/** Model-translated from English. */
export const fr: Catalog = {
  account,
  backup,
  budgets,
  categories,
  common,
  currencies,
  defaultCategories,
  drafts,
  entry,
  goals,
  history,
  home,
  ledgers,
  onboarding,
  paywall,
  photos,
  reminder,
  repeats,
  reports,
  settings,
  shell,
  signIn,
  smart,
  themes,
  tips,
  validation,
};
