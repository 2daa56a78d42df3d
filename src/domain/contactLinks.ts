/**
 * The first number in the text, as a dialler wants it. The "(0)" of "+44 (0)20" is not dialled,
 * and an extension, a remark or a second number after it must not become more digits.
 */
function dialled(phone: string): string {
  const text = phone.normalize('NFKC').replace(/^(\D*\+\d+\)?\s*)\(0\)/, '$1');
  return (/\+?[\s(]*\d[\d\s().\-‐‑–]*/.exec(text)?.[0] ?? '').replace(/[^\d+]/g, '');
}

export const isDiallable = (phone: string): boolean => dialled(phone).length >= 3;

export const callLink = (phone: string): string => `tel:${dialled(phone)}`;

export const textLink = (phone: string): string => `sms:${dialled(phone)}`;

/** Encoded, so that a "?" or "&" in an address cannot add a subject or a recipient. */
export const emailLink = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
