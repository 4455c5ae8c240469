import type { DateOrder, ImportProblem } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { describeImportProblem } from '../../formatting/importProblemText';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common';
import { ImportNotice } from './ImportNotice';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

interface ImportRefusalProps {
  fileName: string;
  problem: ImportProblem;
  onChooseDateOrder(dateOrder: DateOrder): void;
  onPickFile(): void;
  onCancel(): void;
}

export function ImportRefusal({
  fileName,
  problem,
  onChooseDateOrder,
  onPickFile,
  onCancel,
}: ImportRefusalProps): ReactElement {
  const formatter = useFormatter();
  const message = describeImportProblem(problem, formatter);
  const cancelButton = <Button title="Cancel" variant="text" onPress={onCancel} />;

  if (problem.code === 'ambiguousDate') {
    return (
      <ImportNotice emoji="🗓️" title="Which date is this?" message={message} fileName={fileName}>
        {DATE_ORDERS.map((dateOrder) => (
          <Button
            key={dateOrder}
            title={formatter.formatDate(problem.readings[dateOrder], 'dayMonthYear')}
            variant="secondary"
            onPress={() => onChooseDateOrder(dateOrder)}
          />
        ))}
        {cancelButton}
      </ImportNotice>
    );
  }
  return (
    <ImportNotice emoji="🧐" title="Nothing was imported" message={message} fileName={fileName}>
      <Button title="Choose a file" onPress={onPickFile} />
      {cancelButton}
    </ImportNotice>
  );
}
