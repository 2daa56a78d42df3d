import type { Decimal } from './decimal';

/** Raise this with any change to a figure, a citation or a threshold sentence. */
export const thresholdsVersion = '2027.1';

export interface UsState {
  code: string;
  name: string;
  /** In 32nds of an inch, or null where none is set. */
  figure: Decimal | null;
  /** Null where the figure is the published one, and was not found in the state's own text. */
  citation: string | null;
}

// docs/thresholds.md has the sources, and the doubts that remain.
const rows: [string, string, Decimal | null, string | null][] = [
  ['AL', 'Alabama', '2', 'Ala. Code § 32-5-210(a)(1)'],
  ['AK', 'Alaska', '2', '13 AAC 04.230(e)'],
  ['AZ', 'Arizona', '2', null],
  ['AR', 'Arkansas', null, 'Ark. Code § 27-37-401'],
  ['CA', 'California', '1', 'Cal. Veh. Code § 27465(b)(1)'],
  ['CO', 'Colorado', '2', 'C.R.S. § 42-4-228(5)'],
  ['CT', 'Connecticut', '2', 'Conn. Agencies Regs. § 14-98a-4'],
  ['DE', 'Delaware', '2', null],
  ['DC', 'District of Columbia', null, '18 DCMR § 732'],
  ['FL', 'Florida', '2', null],
  ['GA', 'Georgia', '2', 'O.C.G.A. § 40-8-74'],
  ['HI', 'Hawaii', '2', 'Haw. Code R. § 19-133.2-29(b)(1)'],
  ['ID', 'Idaho', '1', null],
  ['IL', 'Illinois', '2', '625 ILCS 5/12-405(d)(5)'],
  ['IN', 'Indiana', '2', null],
  ['IA', 'Iowa', '2', 'Iowa Code § 321.440(1)(c)'],
  ['KS', 'Kansas', '2', 'K.S.A. 8-1742(e)(3)'],
  ['KY', 'Kentucky', '2', null],
  ['LA', 'Louisiana', '2', 'La. Admin. Code tit. 55, pt. III, § 813(Z)(3)'],
  ['ME', 'Maine', '2', '29-A M.R.S. § 1917(4)'],
  ['MD', 'Maryland', '2', 'Md. Code, Transp. § 22-405.5(b)'],
  ['MA', 'Massachusetts', '2', null],
  ['MI', 'Michigan', '2', 'MCL 257.710(h)(iii)'],
  ['MN', 'Minnesota', '2', 'Minn. Stat. § 169.723(3)'],
  ['MS', 'Mississippi', '2', null],
  ['MO', 'Missouri', null, '11 CSR 50-2.240(2)(A)'],
  ['MT', 'Montana', null, 'Mont. Code Ann. § 61-9-406'],
  ['NE', 'Nebraska', '2', 'Neb. Rev. Stat. § 60-6,252(2)(c)'],
  ['NV', 'Nevada', '2', 'NAC 484D.195(2)'],
  ['NH', 'New Hampshire', '2', 'RSA 266:48-a, I'],
  ['NJ', 'New Jersey', '2', null],
  ['NM', 'New Mexico', null, 'NMSA 1978 § 66-3-847'],
  ['NY', 'New York', '2', null],
  ['NC', 'North Carolina', '2', 'N.C. Gen. Stat. § 20-122.1(a)'],
  ['ND', 'North Dakota', null, 'N.D.C.C. § 39-21-40'],
  ['OH', 'Ohio', '2', 'Ohio Admin. Code 4501:2-1-06'],
  ['OK', 'Oklahoma', '2', '47 O.S. § 12-405(F)'],
  ['OR', 'Oregon', '2', null],
  ['PA', 'Pennsylvania', '2', '67 Pa. Code § 175.80(e)(1)(i)'],
  ['RI', 'Rhode Island', '2', 'R.I. Gen. Laws § 31-23-45(a)'],
  ['SC', 'South Carolina', null, 'S.C. Code § 56-5-5040'],
  ['SD', 'South Dakota', '2', 'SDCL 32-19-13'],
  ['TN', 'Tennessee', '2', null],
  ['TX', 'Texas', '2', null],
  ['UT', 'Utah', '2', 'Utah Admin. Code R714-160-8(1)(g)'],
  ['VT', 'Vermont', '2', null],
  ['VA', 'Virginia', '2', 'Va. Code § 46.2-1043(A)'],
  ['WA', 'Washington', '2', 'RCW 46.37.425'],
  ['WV', 'West Virginia', null, 'W. Va. Code § 17C-15-37'],
  ['WI', 'Wisconsin', '2', null],
  ['WY', 'Wyoming', '2', 'Wyo. Stat. § 31-5-956'],
];

export const usStates: UsState[] = rows.map(([code, name, figure, citation]) => ({
  code,
  name,
  figure,
  citation,
}));

export const stateName = (code: string | null): string | undefined =>
  usStates.find((state) => state.code === code)?.name;
