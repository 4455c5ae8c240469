import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { PickerProps } from '../../services/dateTimePicker/dateTimePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeSheetProps extends Pick<PickerProps, 'mode' | 'value' | 'minDate' | 'maxDate'> {
  title: string;
  /** Called with the chosen value, before `onClose`. */
  onConfirm(value: string): void;
  onClose(): void;
}

/** The platform's date or time picker, open for as long as it is mounted. */
export function DateTimeSheet({
  title,
  onConfirm,
  onClose,
  ...pickerProps
}: DateTimeSheetProps): ReactElement {
  const { presentation, Picker } = useServices().dateTimePicker;
  const props = {
    ...pickerProps,
    accessibilityLabel: title,
    onDismiss: onClose,
    onChange(value: string): void {
      onConfirm(value);
      onClose();
    },
  };

  if (presentation === 'dialog') {
    return <Picker {...props} />;
  }
  return (
    <Sheet title={title} onClose={onClose} isContentDraggable={false}>
      <InlinePicker {...props} />
    </Sheet>
  );
}

function InlinePicker({ value, onChange, ...pickerProps }: PickerProps): ReactElement {
  const { Picker } = useServices().dateTimePicker;
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <Button title="Done" onPress={() => onChange(draftValue)} />
    </>
  );
}
