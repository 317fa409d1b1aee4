import { Section } from '@/src/components/ui';
import type { ReactNode } from 'react';

import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { SampleDataControls } from './SampleDataControls';
import { ServerStatus } from './ServerStatus';

/** Shown at the end of Settings by the dev entry point. It is in English only. */
export function DevPanel(): ReactNode {
  return (
    <Section title="Development">
      <ServerStatus />
      <BillingControls />
      <ClockControls />
      <SampleDataControls />
    </Section>
  );
}
