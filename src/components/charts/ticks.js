const TARGET_INTERVAL_COUNT = 3;
const MIN_SPAN = 100;
const UNITS = [
  { size: 1e9, textKey: 'chart.billions' },
  { size: 1e6, textKey: 'chart.millions' },
  { size: 1e3, textKey: 'chart.thousands' },
];

/** Returns round, ascending axis values that cover `values` and zero. */
export function listTicks(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, min + MIN_SPAN, ...values);
  const roughStep = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10]
    .map(factor => factor * magnitude)
    .find(candidate => candidate >= roughStep);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_tick, index) => (firstIndex + index) * step,
  );
}

export function formatTick(t, tick) {
  const unit = UNITS.find(({ size }) => Math.abs(tick) >= size);
  const value = String(tick / (unit?.size ?? 1)).replace('-', '\u200E−');
  return unit ? t(unit.textKey, { value }) : value;
}
