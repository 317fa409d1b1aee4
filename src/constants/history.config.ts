/** Bounds the size of the SQL patterns that a search builds. */
export const MAX_SEARCH_LENGTH = 80;

/** A search can scan every entry, so it starts only after a pause in typing. */
export const SEARCH_DEBOUNCE_MS = 200;
