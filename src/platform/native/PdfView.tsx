import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Pdf, {type PdfRef} from 'react-native-pdf';
import {MAX_ZOOM} from '../../components/pages/zoom';
import type {PdfViewProps} from '../filePorts';

/** The native view handles pinching itself; feeding its scale back would reload the document on Android. */
export function PdfView({
  uri,
  zoom,
  requestedPage,
  onPageChange,
  onError,
}: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // The `page` prop alone would ignore a second request for the same page.
  useEffect(() => {
    if (requestedPage) {
      pdfRef.current?.setPage(requestedPage.pageNumber);
    }
  }, [requestedPage]);
  return (
    <Pdf
      ref={pdfRef}
      source={{uri}}
      page={requestedPage?.pageNumber}
      scale={zoom}
      maxScale={MAX_ZOOM}
      fitPolicy={0}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange?.(1, pageCount)}
      onPageChanged={onPageChange}
      onError={error =>
        onError(
          /password/i.test(error.message) ? 'password_protected' : 'corrupt',
        )
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
