import type { en } from './en/catalog';

/** English defines the keys. A translation with a missing or an extra key fails the type check. */
export type Catalog = typeof en;

type OmitSingular<Strings> = {
  [Key in keyof Strings as Exclude<Key, `${string}_one`>]: Strings[Key] extends string
    ? string
    : OmitSingular<Strings[Key]>;
};

/** For languages whose only plural category is "other": Japanese and Chinese. */
export type CatalogWithoutSingular = OmitSingular<Catalog>;
