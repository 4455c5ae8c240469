import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { describePlanCounts } from '../../formatting/importPlanText';
import type { Import } from '../../hooks/transfer/useImport';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common';
import { ImportNotice } from './ImportNotice';
import { ImportRefusal } from './ImportRefusal';
import { TaskProgress } from './TaskProgress';

/** Shows an import's progress, failure or result. */
export function ImportStage({ importer }: { importer: Import }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { state, pickFile, chooseDateOrder, confirmImport, resetImport } = importer;
  const cancelButton = <Button title="Cancel" variant="text" onPress={resetImport} />;

  switch (state.status) {
    case 'idle':
    case 'preview':
      return null;
    case 'reading':
      return (
        <ImportNotice
          emoji="🔍"
          title="Looking through your file"
          message="Nothing is added until you agree."
          fileName={state.fileName}
        >
          <TaskProgress label="Reading" fraction={state.progress} />
          {cancelButton}
        </ImportNotice>
      );
    case 'writing':
      return (
        <ImportNotice
          emoji="📦"
          title="Moving your history in"
          message="Keep Moonlap open until this is done."
          fileName={state.fileName}
        >
          <TaskProgress label="Importing" fraction={state.progress} />
        </ImportNotice>
      );
    case 'refused':
      return (
        <ImportRefusal
          fileName={state.fileName}
          problem={state.problem}
          onChooseDateOrder={(order) => state.content && chooseDateOrder(state.content, order)}
          onPickFile={pickFile}
          onCancel={resetImport}
        />
      );
    case 'readFailed':
      return (
        <ImportNotice
          emoji="🧐"
          title="The file couldn’t be opened"
          message="If it’s in cloud storage, download it to your phone first. Nothing was imported."
        >
          <Button title="Choose a file" onPress={pickFile} />
          {cancelButton}
        </ImportNotice>
      );
    case 'writeFailed':
      return (
        <ImportNotice
          emoji="💾"
          title="The import didn’t finish"
          message="Your phone couldn’t store everything. Free up some space and retry. Nothing will be added twice."
          fileName={state.preview.fileName}
        >
          <Button title="Retry" onPress={() => confirmImport(state.preview)} />
          {cancelButton}
        </ImportNotice>
      );
    case 'done':
      return (
        <ImportNotice
          emoji="🎉"
          title="Import complete"
          message={`Added ${describePlanCounts(state.plan, formatter)}.`}
        >
          <Button title="See your habits" onPress={() => navigation.navigate('AllHabits')} />
          <Button title="Done" variant="text" onPress={resetImport} />
        </ImportNotice>
      );
  }
}
