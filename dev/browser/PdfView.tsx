import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { PdfViewProps } from '../../src/ports';
import { files } from './files';

export function PdfView({ path, label, backgroundColor, onError }: PdfViewProps): ReactNode {
  const pages = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const width = Math.min((pages.current?.clientWidth || 390) - 16, 760);
    function show(page: HTMLCanvasElement): void {
      page.style.cssText = 'display: block; width: 100%; max-width: 760px; margin: 0 auto 8px';
      pages.current?.append(page);
    }
    Promise.all([import('./renderPdf'), files.read(path)])
      .then(([{ renderPdf }, bytes]) => renderPdf(bytes, width * devicePixelRatio, show))
      .catch((error: unknown) => fail(error));
  }, [path]);
  return (
    <div
      key={path}
      ref={pages}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto', padding: 8, backgroundColor }}
    />
  );
}
