import type { Region } from '../domain/region';

const UK = {
  tire: 'tyre',
  Tire: 'Tyre',
  plate: 'registration',
  Plate: 'Registration',
  Tax: 'VAT',
  TaxNumber: 'VAT number',
  Cheque: 'Cheque',
  cancelled: 'cancelled',
  ticked: 'ticked',
  weight: '3,500 kg',
  cornerLabels: { FL: 'NSF', FR: 'OSF', RL: 'NSR', RR: 'OSR' },
  cornerNames: {
    FL: 'Nearside front',
    FR: 'Offside front',
    RL: 'Nearside rear',
    RR: 'Offside rear',
  },
};

/** The words that differ between the regions. Each sentence is written once, around these. */
export type Vocabulary = typeof UK;

const US: Vocabulary = {
  tire: 'tire',
  Tire: 'Tire',
  plate: 'license plate',
  Plate: 'License plate',
  Tax: 'Sales tax',
  TaxNumber: 'Tax ID',
  Cheque: 'Check',
  cancelled: 'canceled',
  ticked: 'checked',
  weight: '3,500 kg (7,716 lb)',
  cornerLabels: { FL: 'LF', FR: 'RF', RL: 'LR', RR: 'RR' },
  cornerNames: { FL: 'Left front', FR: 'Right front', RL: 'Left rear', RR: 'Right rear' },
};

export const vocabularies: Record<Region, Vocabulary> = { UK, US };
