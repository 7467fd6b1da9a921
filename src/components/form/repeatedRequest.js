import { hashKey } from '@tanstack/react-query';

/** A repeated create returns the record of the first request that arrived, whatever the repetition holds. */

// hashKey ignores the order of keys.
export const isEqualValue = (left, right) =>
  hashKey([left]) === hashKey([right]);

/** True when `record` holds a field as in `earlierValues`, although the user changed it in `values`. */
export function hasEarlierValue(record, earlierValues, values) {
  return Object.keys(values).some(
    name =>
      record?.[name] !== undefined &&
      isEqualValue(record[name], earlierValues[name]) &&
      !isEqualValue(record[name], values[name]),
  );
}
