import { foldText } from './text';

// In order of precedence: "listopad" is November in Polish and Czech, and October in Croatian.
const LANGUAGES =
  'en de fr es pt it nl sv da nb fi pl cs sk hu ro tr id ms ru uk bg el hr sl ca et lv lt is ar he hi th'.split(' ');

/** Abbreviations in common use that the Unicode locale data lacks. */
const EXTRA_ABBREVIATIONS: Record<string, Record<string, number>> = {
  en: { sept: 9 },
  de: { janner: 1, mar: 3, mrz: 3, maerz: 3 },
  fr: { fev: 2, aou: 8 },
  es: { set: 9, setiembre: 9 },
  id: { agt: 8, ags: 8 },
};

const monthsByLanguage = new Map<string, Map<string, number>>();

function loadMonthNames(language: string): Map<string, number> {
  const cachedMonths = monthsByLanguage.get(language);
  if (cachedMonths) return cachedMonths;

  const months = new Map(Object.entries(EXTRA_ABBREVIATIONS[language] ?? {}));
  for (const style of ['long', 'short'] as const) {
    // Many languages inflect a month's name when it follows a day.
    for (const day of [undefined, 'numeric'] as const) {
      const format = new Intl.DateTimeFormat(language, { month: style, day, calendar: 'gregory', timeZone: 'UTC' });
      for (let month = 1; month <= 12; month += 1) {
        const parts = format.formatToParts(Date.UTC(2001, month - 1, 1));
        months.set(foldText(parts.find(({ type }) => type === 'month')?.value ?? ''), month);
      }
    }
  }
  monthsByLanguage.set(language, months);
  return months;
}

/** Returns 1 to 12 for a month's name or abbreviation in one of `languages`, or null. */
export function parseMonthName(word: string, languages: readonly string[] = LANGUAGES): number | null {
  const name = foldText(word);
  for (const language of languages) {
    const month = LANGUAGES.includes(language) ? loadMonthNames(language).get(name) : undefined;
    if (month !== undefined) return month;
  }
  return null;
}
