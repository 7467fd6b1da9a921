/** Returns the company's details as an invoice shows them. Send copies them into the invoice. */
export function buildSupplier(company, isTaxDocument) {
  return {
    name: company.legalName,
    address: company.address,
    trn: isTaxDocument ? company.trn : null,
    iban: company.iban,
    logoId: company.logoId,
  };
}

export const formatIban = iban => iban.replace(/.{4}(?=.)/g, '$& ');
