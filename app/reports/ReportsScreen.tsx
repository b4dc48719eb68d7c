import { type ReactNode, useState } from 'react';

import { AccentTitle } from '@/components/AccentTitle';
import { Button, ButtonRow } from '@/components/Button';
import { ChipSelector } from '@/components/ChipSelector';
import { Disclaimer } from '@/components/Disclaimer';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import { DEFAULT_PRESET, PRESET_DAY_COUNTS, type RangePreset } from '@/lib/reports/report-range';
import { selectReportCounts } from '@/lib/store/selectors/reports';

import { CustomRangeFields } from './CustomRangeFields';
import { ReportSummaryCard } from './ReportSummaryCard';
import { usePresetRange } from './usePresetRange';
import { useReportExport } from './useReportExport';
import { useCurrentPet } from '../navigation/CurrentPetContext';

type RangeOption = RangePreset | 'custom';

export function ReportsScreen(): ReactNode {
  const { t } = useLocalization();
  const pet = useCurrentPet();
  const [preset, setPreset] = useState(DEFAULT_PRESET);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const presetRange = usePresetRange(pet, preset);
  const range = customRange ?? presetRange;
  const { therapyCount } = useAppSelector((state) => selectReportCounts(state, pet, range));
  const { exportReport, busyFormat } = useReportExport(pet, range);

  function selectOption(option: RangeOption): void {
    if (option === 'custom') {
      setCustomRange(range);
    } else {
      setCustomRange(null);
      setPreset(option);
    }
  }

  return (
    <ScreenBody>
      <AccentTitle markup={t('reports.title')} />
      <ChipSelector<RangeOption>
        label={t('reports.range')}
        options={[
          ...PRESET_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('durations.days', { count }),
          })),
          { value: 'all', label: t('reports.allTime') },
          { value: 'custom', label: t('reports.custom') },
        ]}
        selectedValue={customRange ? 'custom' : preset}
        onSelect={selectOption}
      />
      {customRange && <CustomRangeFields range={customRange} onChange={setCustomRange} />}
      <ReportSummaryCard range={range} />
      <Column gap={8}>
        <Button
          label={t('reports.makePdf')}
          icon="file-document-outline"
          isBusy={busyFormat === 'pdf'}
          onPress={() => exportReport('pdf')}
        />
        <ButtonRow>
          <Button
            label={t('reports.exportCsv')}
            icon="table"
            variant="tonal"
            isBusy={busyFormat === 'checkInCsv'}
            onPress={() => exportReport('checkInCsv')}
          />
          {therapyCount > 0 && (
            <Button
              label={t('reports.exportDoseCsv')}
              icon="pill"
              variant="tonal"
              isBusy={busyFormat === 'doseCsv'}
              onPress={() => exportReport('doseCsv')}
            />
          )}
        </ButtonRow>
      </Column>
      <Disclaimer align="center" />
    </ScreenBody>
  );
}
