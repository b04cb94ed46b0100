import {
  PREVIEW_FAILURE_MESSAGES,
  type PreviewFailure,
} from '@inkleaf/model/attachmentProtocol';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {Suspense, useState} from 'react';
import {ErrorState} from '../../../components/ErrorState';
import {usePlatform} from '../../../hooks/usePlatform';
import {useContentQuery} from '../useContentQuery';
import {NoPreview, PendingPreview} from './PreviewMessage';
import {ZoomFrame} from './ZoomFrame';

interface LocalPdfPreviewProps {
  attachment: DeviceAttachment;
}

const PENDING_PREVIEW = <PendingPreview label="Preparing preview" />;

function PdfFile({uri}: {uri: string}) {
  const {PdfView} = usePlatform();
  const [failure, setFailure] = useState<PreviewFailure>();
  return failure ? (
    <NoPreview cause={PREVIEW_FAILURE_MESSAGES[failure]} />
  ) : (
    <Suspense fallback={PENDING_PREVIEW}>
      <ZoomFrame>
        {controls => <PdfView {...controls} uri={uri} onError={setFailure} />}
      </ZoomFrame>
    </Suspense>
  );
}

export function LocalPdfPreview({attachment}: LocalPdfPreviewProps) {
  const {
    data: file,
    error,
    refetch,
  } = useContentQuery(attachment, 'file', content =>
    content.loadFile(attachment),
  );
  if (file) {
    return <PdfFile key={file.uri} uri={file.uri} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    PENDING_PREVIEW
  );
}
