import type { DraftWarning } from '@/core/api/smart';
import type { EntryType } from '@/core/records/fields';

import type { AmountCell, DateCell } from '../cells';

/** A row whose amount is known, and whose direction and date order may still depend on the other rows. */
export interface Transaction {
  date: DateCell;
  amountMinor: number;
  feeMinor: number;
  currency: string;
  sign: AmountCell['sign'];
  /** True when the amount has a marker such as CR, which no sign can reverse. */
  hasMarker: boolean;
  /** The direction given by a marker, a debit or credit column, a flag or a section heading. */
  statedType: EntryType | null;
  /** True when the row's flag is not blank and not a known direction. */
  hasUnknownFlag: boolean;
  /** The other party, which a table with payer and payee columns names differently for each direction. */
  merchants: Record<EntryType, string>;
  description: string;
  /** The text of the type and category columns, such as "ATM withdrawal". */
  typeText: string;
  warnings: DraftWarning[];
}

/** A row that has a transaction, a balance or both. */
export interface BalanceRow {
  transaction: Transaction | null;
  balanceMinor: number | null;
}
