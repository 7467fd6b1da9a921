import { useTranslation } from 'react-i18next';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useSheet } from '../../../../hooks/useSheet';
import CustomPeriodSheet from './CustomPeriodSheet';
import { usePeriodText } from './usePeriodText';

/** Changes `selection`, the result of usePeriodSelection. */
export default function PeriodSheet({ sheet, selection, hasAllDates }) {
  const { t } = useTranslation();
  const getPeriodText = usePeriodText();
  const customSheet = useSheet();
  const { presets } = selection;
  const names = [
    ...(hasAllDates ? ['all'] : []),
    ...Object.keys(presets),
    'custom',
  ];

  function selectName(name) {
    if (name === 'custom') {
      sheet.closeThen(customSheet.open);
    } else {
      selection.selectPreset(name);
      sheet.close();
    }
  }

  return (
    <>
      <SelectSheet
        isOpen={sheet.isOpen}
        title={t('reports.period')}
        options={names.map(name => ({
          value: name,
          label: t(`reports.periods.${name}`),
          description: presets[name] && getPeriodText(presets[name]),
        }))}
        selectedValues={[selection.name]}
        onSelect={selectName}
        onClose={sheet.close}
      />
      {customSheet.isOpen && (
        <CustomPeriodSheet
          initialPeriod={selection.period ?? presets.thisMonth}
          onSelect={selection.selectCustom}
          onClose={customSheet.close}
        />
      )}
    </>
  );
}
