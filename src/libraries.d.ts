// The calls that we use and that these libraries' published types lack.

declare module 'png-js' {
  export default class PNG {
    constructor(file: Uint8Array);
    width: number;
    height: number;
    decodePixelsSync(): Uint8Array;
    copyToImageData(rgba: Uint8Array, pixels: Uint8Array): void;
  }
}

declare module 'pdfkit/output' {
  export function toBytes(doc: PDFKit.PDFDocument): Promise<Uint8Array>;
}

declare namespace PDFKit.Mixins {
  interface PDFFont {
    registerFont(name: string, parsedByFontkit: object): this;
  }

  interface PDFImage {
    image(src: Uint8Array, x: number, y: number, options: ImageOption): this;
    openImage(src: Uint8Array): { width: number; height: number; orientation: number };
  }
}
