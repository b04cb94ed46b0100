import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {MAX_ZOOM} from '../../components/pages/zoom';
import type {PdfViewProps} from '../filePorts';

/** The native view handles pinching itself; feeding its scale back would reload the document on Android. */
export function PdfView({uri, zoom, onPageChange, onError}: PdfViewProps) {
  return (
    <Pdf
      source={{uri}}
      scale={zoom}
      maxScale={MAX_ZOOM}
      fitPolicy={0}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={error =>
        onError(
          /password/i.test(error.message) ? 'passwordProtected' : 'corrupt',
        )
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
