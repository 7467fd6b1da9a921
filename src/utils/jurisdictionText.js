import { getEmirate, OTHER_FREE_ZONE } from '@marsa/domain/jurisdictions';

/** Returns "IFZA · Dubai" or "Mainland · Sharjah" for a company or a setup form. */
export function getJurisdictionText(t, place) {
  const emirateName = t(`emirates.${getEmirate(place)}`);
  if (place.jurisdictionType === 'mainland') {
    return `${t('company.types.mainland')} · ${emirateName}`;
  }
  return `${place.jurisdiction === OTHER_FREE_ZONE ? place.otherZoneName : t(`freeZones.${place.jurisdiction}`)} · ${emirateName}`;
}
