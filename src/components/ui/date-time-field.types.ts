import type { LocalDay } from '@/core/calendar/day';

import type { FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD in date mode and HH:mm in time mode. */
  value: string;
  onChange: (value: string) => void;
  minimumDay?: LocalDay;
  maximumDay?: LocalDay;
  disabled?: boolean;
}
