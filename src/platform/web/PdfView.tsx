import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {PageList} from '../../components/pages/PageList';
import {Skeleton} from '../../components/Skeleton';
import type {PdfViewProps} from '../filePorts';
import {PdfAssetLoader} from './PdfAssetLoader';

GlobalWorkerOptions.workerSrc = workerUrl;

const CANVAS_WIDTH = 1600;

function PdfPage({
  pdf,
  pageNumber,
}: {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      const canvas = canvasRef.current;
      if (canvas) {
        const viewport = page.getViewport({
          scale: CANVAS_WIDTH / page.getViewport({scale: 1}).width,
        });
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        await page.render({canvas, viewport}).promise;
      }
      page.cleanup();
    }
    // Rendering rejects when the document closes. A damaged page stays blank beside the readable ones.
    renderPage().catch(() => {});
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageNumber}`}
      style={{width: '100%', height: '100%', objectFit: 'contain'}}
    />
  );
}

export default function PdfView({uri, onError, ...listProps}: PdfViewProps) {
  const [content, setContent] = useState<{
    pdf: PDFDocumentProxy;
    aspectRatio: number;
  }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // The Content Security Policy allows no WebAssembly.
    const task = getDocument({
      url: uri,
      useWasm: false,
      BinaryDataFactory: PdfAssetLoader,
    });
    task.promise
      .then(async pdf => {
        const {width, height} = (await pdf.getPage(1)).getViewport({scale: 1});
        setContent({pdf, aspectRatio: width / height});
      })
      .catch((error: Error) => {
        if (!task.destroyed) {
          reportError(
            error.name === 'PasswordException'
              ? 'password_protected'
              : 'corrupt',
          );
        }
      });
    return () => void task.destroy();
  }, [uri]);

  return content ? (
    <PageList
      {...listProps}
      pageCount={content.pdf.numPages}
      aspectRatio={content.aspectRatio}
      renderPage={pageNumber => (
        <PdfPage pdf={content.pdf} pageNumber={pageNumber} />
      )}
    />
  ) : (
    <Skeleton variant="block" count={1} />
  );
}
