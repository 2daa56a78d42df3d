export const limits = {
  name: 200,
  note: 10_000,
  address: 500,
  registration: 20,
  dotCode: 20,
  taxName: 30,
  /** In minor units. */
  price: 99_999_999,
  quantity: 9_999,
  odometer: 9_999_999,
  decimalPlaces: 4,
  priceLines: 40,
  photosPerJob: 24,
  /** Pixels on the long side. */
  photoSide: 1600,
  logoSide: 600,
  imageBytes: 8 * 2 ** 20,
  /** All of a draft's raw text together, valid or not. */
  draftCharacters: 1_000_000,
  backupRecordBytes: 16 * 2 ** 20,
} as const;
