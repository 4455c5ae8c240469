import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { buildTextField } from '../../formatting/fieldSchemas';
import { OFFLINE_SCANNER_TEXT } from '../../formatting/foodText';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { AppText, Banner, Button, FormTextField, Sheet, useSheetDraftGuard } from '../common';

const descriptionSchema = z.object({
  text: buildTextField(INPUT_LIMITS.foodText, 'Write what you ate or drank.'),
});

interface DescriptionSheetProps {
  initialText: string;
  /** True while an unsaved result is waiting behind the sheet. */
  hasResult: boolean;
  onSubmit(text: string): void;
  onClose(): void;
}

export function DescriptionSheet(props: DescriptionSheetProps): ReactElement {
  return (
    <Sheet title="Describe your meal" onClose={props.onClose}>
      <DescriptionForm {...props} />
    </Sheet>
  );
}

function DescriptionForm({
  initialText,
  hasResult,
  onSubmit,
}: DescriptionSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(descriptionSchema),
    defaultValues: { text: initialText },
  });
  useSheetDraftGuard(formState.isDirty);

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="What did you have?"
        placeholder="2 eggs and a slice of toast"
        multiline
        autoFocus
        maxGraphemes={INPUT_LIMITS.foodText.max}
      />
      <AppText variant="caption" colour="textSecondary">
        {hasResult
          ? 'A new estimate replaces the result you haven’t added yet.'
          : 'Amounts help: “150 g rice”, “half an avocado”.'}
      </AppText>
      {!isOnline && <Banner icon="cloud-offline-outline" message={OFFLINE_SCANNER_TEXT} />}
      <Button
        title={hasResult ? 'Estimate again' : 'Estimate'}
        icon="sparkles"
        isDisabled={!isOnline}
        onPress={handleSubmit(({ text }) => onSubmit(text))}
      />
    </>
  );
}
