export const SERVICE_ICONS = {
  free_zone_setup: { icon: 'domain', tone: 'primary' },
  mainland_setup: { icon: 'storefront-outline', tone: 'primary' },
  licence_renewal: { icon: 'autorenew', tone: 'primary' },
  visa: { icon: 'passport', tone: 'info' },
  emirates_id: { icon: 'card-account-details-outline', tone: 'info' },
  vat_registration: { icon: 'file-percent-outline', tone: 'success' },
  ct_registration: { icon: 'file-certificate-outline', tone: 'success' },
  vat_return: { icon: 'percent-outline', tone: 'success' },
  ct_return: { icon: 'bank-outline', tone: 'success' },
};
