import type { Sprint } from '@moonlap/api-client';
import { countMissingAnswers } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useReflectionDraft } from '../../hooks/sprint/useReflectionDraft';
import { useSprintEnding } from '../../hooks/sprint/useSprintEnding';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useSprintResults } from '../../hooks/sprint/useSprintResults';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import { Button, FormScreen, Skeleton, StackHeader } from '../common';
import { AnswerFields } from './AnswerFields';
import { ButtonPair } from './ButtonPair';
import { ExportPdfButton } from './ExportPdfButton';
import { FactsCard } from './FactsCard';
import { SprintNotes } from './SprintNotes';

export function ReflectionForm({ sprint }: { sprint: Sprint }): ReactElement {
  const { formatStatus } = useSprintFormatter();
  const results = useSprintResults(sprint);
  const draft = useReflectionDraft(sprint.id);
  const { finishSprint } = useSprintEnding(sprint.id);

  useDraftGuard(draft.hasUnsavedText);

  function saveDraft(): void {
    Keyboard.dismiss();
    draft.saveAnswers();
  }

  function finishReflection(): void {
    saveDraft();
    finishSprint();
  }

  const footer = (
    <ButtonPair>
      <ExportPdfButton results={results} onBeforeExport={saveDraft} />
      <Button
        title="Finish"
        isDisabled={draft.hasUnsavedText || countMissingAnswers(draft.answers) > 0}
        onPress={finishReflection}
      />
    </ButtonPair>
  );

  return (
    <FormScreen header={<StackHeader title={formatStatus(sprint)} />} footer={footer}>
      {results ? <FactsCard {...results} /> : <Skeleton height={120} />}
      <SprintNotes sprint={sprint} />
      <AnswerFields draft={draft} />
    </FormScreen>
  );
}
