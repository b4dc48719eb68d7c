import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import type { Pet } from '@/data/pet';
import { DEFAULT_PRESET } from '@/lib/reports/report-range';

import { VetContactSheet } from './VetContactSheet';
import { usePresetRange } from '../reports/usePresetRange';
import { useReportExport } from '../reports/useReportExport';

/** Makes the 30-day PDF. With no vet stored, it first offers to add one. */
export function ExportReportButton({ pet }: { pet: Pet }): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const { exportReport, busyFormat } = useReportExport(pet, usePresetRange(pet, DEFAULT_PRESET));
  const hasVet = Boolean(pet.vetName ?? pet.vetPhone ?? pet.vetEmail ?? pet.emergencyPhone);

  function exportPdf(): void {
    void exportReport('pdf');
  }

  function promptForVet(): void {
    openSheet(
      <VetContactSheet pet={pet} channel="report" onSaved={exportPdf} onSkip={exportPdf} />,
    );
  }

  return (
    <Button
      label={t('vet.channels.report.action')}
      icon="file-document-outline"
      size="small"
      variant="tonal"
      isBusy={busyFormat !== null}
      onPress={hasVet ? exportPdf : promptForVet}
    />
  );
}
