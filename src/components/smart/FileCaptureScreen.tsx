import type { ReactNode } from 'react';

import { Button, ListRow, RowGroup, type IconName } from '@/src/components/ui';
import { useInputPicker } from '@/src/hooks/useInputPicker';
import { useSmartParse } from '@/src/hooks/useSmartParse';
import { hasErrorCode } from '@/src/services/api/requestError';
import type { PickerTarget } from '@/src/services/smart/pickInput';

import { CaptureScreen } from './CaptureScreen';
import { PickerNotice } from './PickerNotice';
import { SourceIntro } from './SourceIntro';

interface PickerOption {
  icon: IconName;
  label: string;
  target: PickerTarget;
}

interface FileCaptureScreenProps {
  source: 'receipt' | 'statement';
  mainOption: PickerOption;
  otherOptions: PickerOption[];
}

/** A source whose input comes from the camera, the gallery or the file picker. */
export function FileCaptureScreen({ source, mainOption, otherOptions }: FileCaptureScreenProps): ReactNode {
  const parse = useSmartParse(source);
  const { openPicker, isPending, status } = useInputPicker(parse.submitInput, parse.clearInput);
  const isBusy = isPending || parse.isPending;
  const hasPickerNotice = status === 'cameraDenied' || status === 'tooLarge' || status === 'failed';
  // The password form has the main button then.
  const needsPassword = hasErrorCode(parse.error, 'password_required', 'password_incorrect');
  const footer = (
    <Button
      variant={needsPassword ? 'secondary' : 'primary'}
      icon={mainOption.icon}
      label={mainOption.label}
      disabled={isBusy}
      onPress={() => openPicker(mainOption.target)}
    />
  );

  return (
    <CaptureScreen parse={parse} footer={footer} hasInputNotice={hasPickerNotice}>
      <PickerNotice status={status} />
      <SourceIntro source={source} photoUri={parse.input?.photoUri} />
      <RowGroup>
        {otherOptions.map(({ icon, label, target }) => (
          <ListRow key={label} icon={icon} label={label} disabled={isBusy} onPress={() => openPicker(target)} />
        ))}
      </RowGroup>
    </CaptureScreen>
  );
}
