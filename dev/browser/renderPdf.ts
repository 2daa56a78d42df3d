import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

/** Hands over each page as it is drawn, `width` pixels wide. */
export async function renderPdf(
  data: Uint8Array,
  width: number,
  take: (page: HTMLCanvasElement) => void,
): Promise<void> {
  const pdf = await getDocument({ data, worker }).promise;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    take(canvas);
  }
  await pdf.destroy();
}
