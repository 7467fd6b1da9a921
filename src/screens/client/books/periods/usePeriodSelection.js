import { getPresetPeriods } from '@marsa/domain/periods';
import { useState } from 'react';
import { useCompany } from '../../../../hooks/useCompanies';
import { getCurrentDate } from '../../../../utils/currentDate';

/** `name` is a preset, "custom" or "all". `period` follows the current date for a preset, and is undefined for "all". */
export function usePeriodSelection(initialName) {
  const [{ name, customPeriod }, setSelection] = useState({
    name: initialName,
  });
  const presets = getPresetPeriods(
    useCompany().financialYearEnd,
    getCurrentDate(),
  );
  return {
    name,
    presets,
    period: presets[name] ?? customPeriod,
    selectPreset: presetName => setSelection({ name: presetName }),
    selectCustom: period =>
      setSelection({ name: 'custom', customPeriod: period }),
  };
}
