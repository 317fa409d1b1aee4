import type { UseFormReturn } from 'react-hook-form';

import type { EntryFormOutput, EntryFormValues } from '@/src/validation/entryForm';

/** The props of a section of the Entry Editor. */
export interface EntryFieldsProps {
  form: UseFormReturn<EntryFormValues, unknown, EntryFormOutput>;
  disabled: boolean;
}
