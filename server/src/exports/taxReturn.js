import { CORPORATE_TAX_RULES } from '@marsa/domain/taxRates';
import { calculateReturn } from '../tax/figures.js';

const BOXES_WITH_NET = ['3', '4', '5', '8', '9', '10', '11'];
const BOXES_WITHOUT_NET = ['12', '13', '14'];
const CORPORATE_TAX_STEPS = [
  'revenue',
  'costs',
  'profit',
  'entertainmentAddBack',
  'finesAddBack',
  'adjustedProfit',
  'reliefAmount',
  'lossesBroughtForward',
  'lossOffset',
  'taxableIncome',
  'incomeAboveBand',
  'tax',
  'lossesCarriedForward',
];

function listVatRows(t, { boxes, salesBox }) {
  const getTitle = boxNumber =>
    t(`exports.boxes.${boxNumber === salesBox ? 'sales' : boxNumber}`);
  return [
    ['box', 'description', 'netAmount', 'vatAmount'].map(name =>
      t(`exports.columns.${name}`),
    ),
    ...[salesBox, ...BOXES_WITH_NET, ...BOXES_WITHOUT_NET].map(boxNumber => [
      boxNumber,
      getTitle(boxNumber),
      BOXES_WITHOUT_NET.includes(boxNumber) ? null : boxes[boxNumber].net,
      boxes[boxNumber].vat,
    ]),
  ];
}

function listCorporateTaxRows(t, { corporateTax }) {
  return [
    [t('exports.currency')],
    ...CORPORATE_TAX_STEPS.map(step => [
      t(`exports.steps.${step}`, CORPORATE_TAX_RULES),
      corporateTax[step],
    ]),
  ];
}

/** Lists a period's snapshot or, while it is open, its current figures. */
export async function listTaxReturnRows(t, scope) {
  const { company, period } = scope;
  const figures = period.snapshot ?? (await calculateReturn(scope)).figures;
  const listFigureRows =
    period.taxType === 'vat' ? listVatRows : listCorporateTaxRows;
  return [
    [t(`exports.taxReturns.${period.taxType}`), company.legalName],
    [
      t('exports.columns.period'),
      t('exports.period', { startDate: period.start, endDate: period.end }),
    ],
    [t('exports.columns.status'), t(`exports.filingStatuses.${period.status}`)],
    [''],
    ...listFigureRows(t, figures),
  ];
}
