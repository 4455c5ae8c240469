import { EMPTY_ANSWERS, getSprintPdfFileName, renderSprintPdfHtml } from '@moonlap/domain';
import { useState } from 'react';
import { PALETTES, SPHERE_COLOURS } from '../../theme';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { useSprintFormatter } from './useSprintFormatter';
import type { SprintResults } from './useSprintResults';

/** Paper is white in every theme. */
const PDF_COLOURS = { ...PALETTES.light, ...SPHERE_COLOURS };

export interface SprintPdfExport {
  /** Renders the stored answers, so a draft must be saved first. */
  exportPdf(results: SprintResults): Promise<void>;
  isExporting: boolean;
}

export function useSprintPdfExport(): SprintPdfExport {
  const store = useRecordStore();
  const { clock, documents } = useServices();
  const { showToast } = useOverlays();
  const { formatCycleDates, formatHours, formatStatus } = useSprintFormatter();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf(results: SprintResults): Promise<void> {
    const { sprint } = results.report;
    const html = renderSprintPdfHtml({
      ...results,
      answers: store.getRecord('reflections', sprint.id) ?? EMPTY_ANSWERS,
      dateRangeText: formatCycleDates(sprint, { hasYear: true }),
      statusText: formatStatus(sprint),
      colours: PDF_COLOURS,
      formatHours,
    });

    setIsExporting(true);
    try {
      await documents.sharePdf({ html, fileName: getSprintPdfFileName(sprint) });
      store.saveRecord('reflectionExports', {
        id: sprint.id,
        pdfCreatedAt: clock.getNow().toISOString(),
      });
    } catch {
      showToast({
        message: 'The PDF couldn’t be made. Your answers are safe.',
        action: { title: 'Retry', onPress: () => void exportPdf(results) },
      });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
