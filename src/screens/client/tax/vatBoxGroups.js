const REVERSE_CHARGE_GROUPS = {
  net: 'reverse_charge_net',
  vat: 'reverse_charge_vat',
};

const GROUPS_BY_BOX = {
  3: REVERSE_CHARGE_GROUPS,
  4: { net: 'zero_rated_net' },
  5: { net: 'exempt_net' },
  9: { net: 'purchases_net', vat: 'purchases_vat' },
  10: REVERSE_CHARGE_GROUPS,
};

const isSalesBox = boxNumber => /^1[a-g]$/.test(boxNumber);

/** Returns the entry group of each column of a box, or undefined for a box that is a total. */
export const getBoxGroups = boxNumber =>
  isSalesBox(boxNumber)
    ? { net: 'sales_net', vat: 'sales_vat' }
    : GROUPS_BY_BOX[boxNumber];

export const getBoxTitle = (t, boxNumber) =>
  t(`tax.boxes.${isSalesBox(boxNumber) ? 'sales' : boxNumber}`);
