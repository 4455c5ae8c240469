import type { ReactElement } from 'react';
import { useSprintPdfExport } from '../../hooks/sprint/useSprintPdfExport';
import type { SprintResults } from '../../hooks/sprint/useSprintResults';
import { Button } from '../common';

interface ExportPdfButtonProps {
  /** Undefined while the sprint's history loads. */
  results: SprintResults | undefined;
  onBeforeExport?(): void;
}

export function ExportPdfButton({ results, onBeforeExport }: ExportPdfButtonProps): ReactElement {
  const { exportPdf, isExporting } = useSprintPdfExport();

  function startExport(): void {
    if (results) {
      onBeforeExport?.();
      void exportPdf(results);
    }
  }

  return (
    <Button
      title="Export PDF"
      icon="share-outline"
      variant="secondary"
      isLoading={isExporting}
      isDisabled={!results}
      onPress={startExport}
    />
  );
}
