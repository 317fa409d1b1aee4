/** Returns `localeTag` with its likely region. A malformed tag, which a client can send, is treated as English. */
export function parseLocale(localeTag: string): Intl.Locale {
  try {
    return new Intl.Locale(localeTag.replaceAll('_', '-')).maximize();
  } catch {
    return new Intl.Locale('en').maximize();
  }
}
