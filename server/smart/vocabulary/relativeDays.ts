import type { Vocabulary } from '../common/text';

/** The index is the number of days before today. */
export const RECENT_DAY_KEYWORDS: readonly Vocabulary[] = [
  {
    en: 'today, to day, tonight, this morning, this afternoon, this evening',
    es: 'hoy, esta mañana, esta tarde, esta noche',
    de: 'heute, heute morgen, heute abend',
    fr: 'aujourd hui, ce matin, ce midi, ce soir',
    ja: '今日, 本日, 今朝, 今夜, きょう',
    zh: '今天, 今早, 今晚',
  },
  {
    en: 'yesterday, yday, last night, yesterday morning, yesterday afternoon, yesterday evening',
    es: 'ayer, anoche',
    de: 'gestern, gestern abend, gestern morgen',
    fr: 'hier, hier soir, hier matin',
    ja: '昨日, 昨夜, 昨晩, きのう',
    zh: '昨天, 昨晚',
  },
  {
    en: 'day before yesterday, night before last',
    es: 'anteayer, antier, antes de ayer, anteanoche',
    de: 'vorgestern',
    fr: 'avant hier',
    ja: '一昨日, おととい',
    zh: '前天',
  },
  { zh: '大前天' },
];

// In the templates below, # stands for a number or for the name of a weekday.

export const DAYS_AGO_TEMPLATES: Readonly<Record<string, string>> = {
  en: '# days ago, # day ago',
  es: 'hace # días, hace # día',
  de: 'vor # tagen, vor # tag',
  fr: 'il y a # jours, il y a # jour',
  ja: '#日前',
  zh: '#天前',
};

export const WEEKS_AGO_TEMPLATES: Readonly<Record<string, string>> = {
  en: '# weeks ago, # week ago',
  es: 'hace # semanas, hace # semana',
  de: 'vor # wochen, vor # woche',
  fr: 'il y a # semaines, il y a # semaine',
  ja: '#週間前',
  zh: '#周前',
};

/** The words for 1, 2, 3 and so on, as the templates inflect them. */
export const COUNT_WORDS: Readonly<Record<string, readonly string[]>> = {
  en: ['a', 'two', 'three', 'four', 'five', 'six'],
  es: ['una', 'dos', 'tres', 'cuatro', 'cinco', 'seis'],
  de: ['einer', 'zwei', 'drei', 'vier', 'fünf', 'sechs'],
  fr: ['une', 'deux', 'trois', 'quatre', 'cinq', 'six'],
  ja: ['一', '二', '三', '四', '五', '六'],
  zh: ['一', '两', '三', '四', '五', '六'],
};

/** The latest such weekday, today included. */
export const WEEKDAY_TEMPLATES = { en: '#, on #', es: '#, el #', de: '#, am #', fr: '#', ja: '#', zh: '#' };

/** The latest such weekday before today. */
export const LAST_WEEKDAY_TEMPLATES = { en: 'last #', es: 'el # pasado', de: 'letzten #', fr: '# dernier' };

/** That weekday in the previous week, which starts on Monday. */
export const PREVIOUS_WEEK_TEMPLATES = { en: '# last week', de: 'letzte woche #', ja: '先週の#, 先週#', zh: '上#' };
