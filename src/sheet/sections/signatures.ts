import type { FinishedJob } from '../../domain/records/job';
import type { Business } from '../../domain/records/profile';
import { joinPresent } from '../../domain/text';
import { columns, gap, stack, type Block } from '../blocks';
import { rule, text, type Pen } from '../pen';
import { aspectOf, picture, type SheetMedia } from '../picture';
import { ink, type } from '../style';

const signatureHeight = 36;
const logo = { width: 120, height: 48 };

const signature = (
  pen: Pen,
  media: SheetMedia,
  name: string,
  caption: string,
  width: number,
): Block[] => [
  picture(pen, media, name, { width, height: signatureHeight }),
  gap(3),
  rule(pen, width, 0.6, ink.grey),
  ...text(pen, caption, type.label, width),
];

export function customerSignature(
  pen: Pen,
  job: FinishedJob,
  media: SheetMedia,
  width: number,
): Block[] {
  const { t } = pen;
  const { name } = job.frozen.customer;
  const caption = job.signerName
    ? `${t('sheet.signedBy')} ${job.signerName}, ${t('sheet.onBehalfOf')} ${name}`
    : `${t('sheet.customerSignature')}: ${name}`;
  return signature(pen, media, job.customerSignaturePath, caption, width);
}

/** The business's name, logo and signature, for the foot of the sheet. */
export function businessFoot(pen: Pen, business: Business, media: SheetMedia): Block {
  const { t } = pen;
  const { logoPath, signaturePath } = business;
  const signatureWidth = signaturePath ? 130 : 0;
  const frame = {
    width: logoPath ? Math.min(logo.width, logo.height * aspectOf(pen, media, logoPath)) : 0,
    height: logo.height,
  };
  const left = logoPath ? frame.width + 12 : 0;
  const width = pen.width - left - signatureWidth - 12;
  const details = [
    joinPresent(business.address?.split(/,? *\n/) ?? [], ', '),
    joinPresent([business.phone, business.email], '  ·  '),
    business.taxNumber && `${t('business.taxNumber')} ${business.taxNumber}`,
  ];
  const content = columns(
    [0, logoPath ? [picture(pen, media, logoPath, frame)] : []],
    [
      left,
      [
        ...text(pen, business.name, { ...type.name, size: 12 }, width),
        ...text(pen, joinPresent(details, '\n'), { ...type.label, leading: 10.5 }, width),
      ],
    ],
    [
      pen.width - signatureWidth,
      signaturePath
        ? signature(pen, media, signaturePath, t('sheet.businessSignature'), signatureWidth)
        : [],
    ],
  );
  return stack([gap(6), rule(pen, pen.width, 1.5, ink.black), gap(7), content]);
}
