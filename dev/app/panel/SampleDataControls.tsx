import type { Writer } from '@/db/write/writer';
import { Button, Card, Notice, Text } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useDatabaseWrite } from '@/src/hooks/useDatabase';
import type { ReactNode } from 'react';

import { loadDemoLedger } from '../sampleData/demoLedger';
import type { SampleLedger } from '../sampleData/entryTemplates';
import { loadLargeLedger } from '../sampleData/largeLedger';

interface DataSet {
  label: string;
  loadData(writer: Writer, ledger: SampleLedger): Promise<void>;
}

const DATA_SETS: DataSet[] = [
  { label: 'Load demo data', loadData: loadDemoLedger },
  { label: 'Load 1,000 entries', loadData: (writer, ledger) => loadLargeLedger(writer, ledger, 1000) },
  { label: 'Load 100,000 entries', loadData: (writer, ledger) => loadLargeLedger(writer, ledger, 100_000) },
];

export function SampleDataControls(): ReactNode {
  const ledger = useCurrentLedger();
  const loadDataSet = useDatabaseWrite((writer, dataSet: DataSet) => dataSet.loadData(writer, ledger));
  return (
    <Card>
      <Text variant="label">Sample data</Text>
      {DATA_SETS.map((dataSet) => (
        <Button
          key={dataSet.label}
          label={dataSet.label}
          variant="secondary"
          disabled={loadDataSet.isPending}
          onPress={() => loadDataSet.mutateAsync(dataSet)}
        />
      ))}
      {loadDataSet.isSuccess && <Notice color="positive" message="Sample data added to the current ledger." />}
    </Card>
  );
}
