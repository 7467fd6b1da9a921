const REVERSE_CHARGE_GROUPS = {
  vat: 'reverse_charge_vat',
  net: 'reverse_charge_net',
};

const GROUPS_BY_BOX = {
  3: REVERSE_CHARGE_GROUPS,
  4: { net: 'zero_rated_net' },
  5: { net: 'exempt_net' },
  9: { vat: 'purchases_vat', net: 'purchases_net' },
  10: REVERSE_CHARGE_GROUPS,
};

const isSalesBox = boxNumber => /^1[a-g]$/.test(boxNumber);

/** Returns the entry group of each column of a box, or undefined for a box that is a total. */
export const getBoxGroups = boxNumber =>
  isSalesBox(boxNumber)
    ? { vat: 'sales_vat', net: 'sales_net' }
    : GROUPS_BY_BOX[boxNumber];

export const getBoxTitle = (t, boxNumber) =>
  t(`tax.boxes.${isSalesBox(boxNumber) ? 'sales' : boxNumber}`);
