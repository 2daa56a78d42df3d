import './globals';
import '../../../src/phone/textDecoder';
import { run } from '../programs';

// The VM has no files, so results leave on a line of its output. hermesVm.ts looks for that line.
run().then(
  (results) => console.log(`RESULTS ${JSON.stringify(results)}`),
  (error: unknown) => console.error(error instanceof Error ? error.stack : error),
);
