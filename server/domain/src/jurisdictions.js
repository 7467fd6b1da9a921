/** In the order of boxes 1a to 1g of the VAT return. */
export const EMIRATES = [
  'abu_dhabi',
  'dubai',
  'sharjah',
  'ajman',
  'umm_al_quwain',
  'ras_al_khaimah',
  'fujairah',
];

/** The jurisdiction id of an unlisted free zone, whose name and emirate the user enters. */
export const OTHER_FREE_ZONE = 'other';

export const FREE_ZONES = [
  { id: 'dmcc', emirate: 'dubai', focus: ['trade', 'services'] },
  { id: 'jafza', emirate: 'dubai', focus: ['industry', 'logistics'] },
  { id: 'difc', emirate: 'dubai', focus: ['finance'] },
  { id: 'dafz', emirate: 'dubai', focus: ['trade', 'logistics'] },
  { id: 'ifza', emirate: 'dubai', focus: ['services', 'technology'] },
  { id: 'meydan', emirate: 'dubai', focus: ['small_business'] },
  { id: 'dubai_south', emirate: 'dubai', focus: ['aviation', 'logistics'] },
  { id: 'dubai_silicon_oasis', emirate: 'dubai', focus: ['technology'] },
  { id: 'dubai_internet_city', emirate: 'dubai', focus: ['technology'] },
  { id: 'dubai_media_city', emirate: 'dubai', focus: ['media'] },
  { id: 'dubai_knowledge_park', emirate: 'dubai', focus: ['education'] },
  { id: 'dubai_healthcare_city', emirate: 'dubai', focus: ['healthcare'] },
  { id: 'dubai_studio_city', emirate: 'dubai', focus: ['media'] },
  { id: 'dubai_design_district', emirate: 'dubai', focus: ['media'] },
  { id: 'dubai_commercity', emirate: 'dubai', focus: ['trade'] },
  { id: 'dwtc', emirate: 'dubai', focus: ['services'] },
  { id: 'adgm', emirate: 'abu_dhabi', focus: ['finance'] },
  { id: 'kezad', emirate: 'abu_dhabi', focus: ['industry', 'logistics'] },
  { id: 'masdar_city', emirate: 'abu_dhabi', focus: ['energy', 'technology'] },
  { id: 'twofour54', emirate: 'abu_dhabi', focus: ['media'] },
  { id: 'adafz', emirate: 'abu_dhabi', focus: ['aviation'] },
  { id: 'saif_zone', emirate: 'sharjah', focus: ['trade', 'industry'] },
  { id: 'hamriyah', emirate: 'sharjah', focus: ['industry', 'logistics'] },
  { id: 'shams', emirate: 'sharjah', focus: ['media', 'services'] },
  {
    id: 'sharjah_publishing_city',
    emirate: 'sharjah',
    focus: ['media', 'small_business'],
  },
  { id: 'srtip', emirate: 'sharjah', focus: ['education', 'technology'] },
  { id: 'ajman_free_zone', emirate: 'ajman', focus: ['trade', 'industry'] },
  { id: 'ajman_nuventures', emirate: 'ajman', focus: ['small_business'] },
  {
    id: 'rakez',
    emirate: 'ras_al_khaimah',
    focus: ['industry', 'trade', 'services'],
  },
  {
    id: 'innovation_city',
    emirate: 'ras_al_khaimah',
    focus: ['finance', 'technology'],
  },
  {
    id: 'fujairah_free_zone',
    emirate: 'fujairah',
    focus: ['logistics', 'trade'],
  },
  { id: 'creative_city', emirate: 'fujairah', focus: ['media', 'services'] },
  { id: 'uaq_ftz', emirate: 'umm_al_quwain', focus: ['small_business'] },
];

export function listJurisdictionIds(jurisdictionType) {
  return jurisdictionType === 'mainland'
    ? EMIRATES
    : [...FREE_ZONES.map(zone => zone.id), OTHER_FREE_ZONE];
}

export function getEmirate({
  jurisdictionType,
  jurisdiction,
  otherZoneEmirate,
}) {
  if (jurisdictionType === 'mainland') {
    return jurisdiction;
  }
  return (
    FREE_ZONES.find(zone => zone.id === jurisdiction)?.emirate ??
    otherZoneEmirate
  );
}
