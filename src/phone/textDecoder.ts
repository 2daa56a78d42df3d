import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has none, and pdfkit makes one as it loads.
if (!('TextDecoder' in globalThis)) Object.assign(globalThis, { TextDecoder });
