import type { ReactElement } from 'react';
import { Screen, ScreenFrame, StackHeader } from '../../components/common';
import { ExportCard } from '../../components/transfer/ExportCard';
import { ImportCard } from '../../components/transfer/ImportCard';
import { ImportPreviewList } from '../../components/transfer/ImportPreviewList';
import { ImportStage } from '../../components/transfer/ImportStage';
import { TransferIntro } from '../../components/transfer/TransferIntro';
import { useImport } from '../../hooks/transfer/useImport';
import { useImportGuard } from '../../hooks/transfer/useImportGuard';

export function TransferScreen(): ReactElement {
  const importer = useImport();
  const { state } = importer;
  useImportGuard(state.status === 'writing');
  const header = <StackHeader title="Export and import" />;

  if (state.status === 'preview') {
    return (
      <ScreenFrame header={header}>
        <ImportPreviewList
          preview={state.preview}
          onConfirm={() => importer.confirmImport(state.preview)}
          onCancel={importer.resetImport}
          onOfferPremium={() => importer.offerPremium(state.preview)}
        />
      </ScreenFrame>
    );
  }
  return (
    <Screen header={header}>
      {state.status === 'idle' ? (
        <>
          <TransferIntro />
          <ExportCard />
          <ImportCard onPickFile={importer.pickFile} />
        </>
      ) : (
        <ImportStage importer={importer} />
      )}
    </Screen>
  );
}
