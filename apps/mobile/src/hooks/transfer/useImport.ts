import {
  IMPORT_LIMITS,
  ImportError,
  parseHabitImportInSteps,
  type DateOrder,
  type ImportContext,
  type ImportFile,
  type ImportPlan,
  type ImportProblem,
} from '@moonlap/domain';
import { useState } from 'react';
import type { PickedFile } from '../../services/documents/documents';
import { HABIT_COLOURS } from '../../theme';
import { useAccount } from '../data/useAccount';
import { usePlanContext } from '../habits/usePlanContext';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { planAccountImport, writeImport } from './accountTransfer';
import { runTask, type TaskOptions } from './runTask';
import { useTaskSignal } from './useTaskSignal';

const DEFAULT_COLOURS = HABIT_COLOURS.map(({ value }) => value);
/** The share of the progress bar that planning takes, after parsing and before writing. */
const PLANNING_SHARE = 0.2;

export interface FileContent {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportPreview {
  fileName: string;
  file: ImportFile;
  plan: ImportPlan;
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading' | 'writing'; fileName: string; progress: number }
  | { status: 'refused'; fileName: string; problem: ImportProblem; content?: FileContent }
  | { status: 'readFailed' }
  | { status: 'preview' | 'writeFailed'; preview: ImportPreview }
  | { status: 'done'; plan: ImportPlan };

export interface Import {
  state: ImportState;
  pickFile(): Promise<void>;
  /** Reads a file again whose dates were ambiguous. */
  chooseDateOrder(content: FileContent, dateOrder: DateOrder): Promise<void>;
  /** Opens the paywall, and plans again without the habit limit after a purchase. */
  offerPremium(preview: ImportPreview): Promise<void>;
  confirmImport(preview: ImportPreview): Promise<void>;
  /** Stops whatever is running, and returns to `idle`. */
  resetImport(): void;
}

export function useImport(): Import {
  const account = useAccount();
  const planContext = usePlanContext();
  const { clock, documents, haptics } = useServices();
  const { showPaywall } = useOverlays();
  const renewSignal = useTaskSignal();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  function getContext(isPremium: boolean = planContext.isPremium): ImportContext {
    return { ...planContext, isPremium, now: clock.getNow(), defaultColours: DEFAULT_COLOURS };
  }

  /** Shows progress while `runStage` runs, and then the state that it returns, unless it was reset. */
  async function showStage(
    status: 'reading' | 'writing',
    fileName: string,
    runStage: (getOptions: (start: number, end: number) => TaskOptions) => Promise<ImportState>,
    getFailureState: (error: unknown) => ImportState = () => ({ status: 'readFailed' }),
  ): Promise<void> {
    const signal = renewSignal();
    const showState = (nextState: ImportState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    const getOptions = (start: number, end: number): TaskOptions => ({
      signal,
      onProgress: (fraction) =>
        showState({ status, fileName, progress: start + fraction * (end - start) }),
    });
    showState({ status, fileName, progress: 0 });
    showState(await runStage(getOptions).catch(getFailureState));
  }

  function readContent(content: FileContent, dateOrder?: DateOrder): Promise<void> {
    const { fileName, bytes } = content;
    return showStage(
      'reading',
      fileName,
      async (getOptions) => {
        const parseEnd = 1 - PLANNING_SHARE;
        const parseTask = parseHabitImportInSteps(bytes, { dateOrder });
        const file = await runTask(parseTask, getOptions(0, parseEnd));
        const plan = await planAccountImport(account, file, getContext(), getOptions(parseEnd, 1));
        return { status: 'preview', preview: { fileName, file, plan } };
      },
      (error) =>
        error instanceof ImportError
          ? { status: 'refused', fileName, problem: error.problem, content }
          : { status: 'readFailed' },
    );
  }

  async function readPickedFile(pickedFile: PickedFile): Promise<void> {
    const fileName = pickedFile.name;
    if (pickedFile.size > IMPORT_LIMITS.fileBytes) {
      documents.deleteTemporaryFiles();
      setState({ status: 'refused', fileName, problem: { code: 'fileTooLarge' } });
    } else {
      await readContent({ fileName, bytes: await pickedFile.readBytes() });
    }
  }

  return {
    state,
    chooseDateOrder: readContent,

    async pickFile() {
      try {
        const pickedFile = await documents.pickFile();
        if (pickedFile) {
          await readPickedFile(pickedFile);
        }
      } catch {
        setState({ status: 'readFailed' });
      }
    },

    async offerPremium({ fileName, file }) {
      if (await showPaywall('habitLimit')) {
        await showStage('reading', fileName, async (getOptions) => {
          const plan = await planAccountImport(account, file, getContext(true), getOptions(0, 1));
          return { status: 'preview', preview: { fileName, file, plan } };
        });
      }
    },

    confirmImport: (preview) =>
      showStage(
        'writing',
        preview.fileName,
        async (getOptions) => {
          // A pull, or midnight, may have changed the account since the preview.
          const planOptions = getOptions(0, PLANNING_SHARE);
          const plan = await planAccountImport(account, preview.file, getContext(), planOptions);
          await writeImport(account, plan, getOptions(PLANNING_SHARE, 1));
          haptics.playSuccess();
          // After a retry, `plan` holds only what the failed attempt left.
          return { status: 'done', plan: preview.plan };
        },
        () => ({ status: 'writeFailed', preview }),
      ),

    resetImport() {
      renewSignal();
      setState({ status: 'idle' });
    },
  };
}
