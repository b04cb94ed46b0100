import type {Attachment, AttachmentKind} from '@inkleaf/model/entities';
import {formatByteSize} from '@inkleaf/model/formatByteSize';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {formatCount} from '../../utils/textFormats';

/** White text has a contrast of at least 4.5 on each colour. */
export const FILE_BADGES: Record<
  AttachmentKind,
  {label: string; color: string}
> = {
  doc: {label: 'W', color: '#0F6DB6'},
  xls: {label: 'X', color: '#1D7343'},
  ppt: {label: 'P', color: '#BF4620'},
  pdf: {label: 'PDF', color: '#CA023E'},
  image: {label: 'IMG', color: '#00796B'},
  audio: {label: 'AUD', color: '#5C2E91'},
  video: {label: 'VID', color: '#2F398F'},
  other: {label: 'FILE', color: '#6B6B6B'},
};

/** For example "Version 2 · 184 KB · 6 pages". */
export function getFileSummary({
  version,
  sizeBytes,
  pageCount,
}: Attachment): string {
  return [
    version > 1 && `Version ${version}`,
    formatByteSize(sizeBytes),
    pageCount && formatCount(pageCount, 'page'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getUploadStatus({
  id,
  attachmentId,
  refusal,
  progress,
}: NonNullable<DeviceAttachment['upload']>): string {
  const subject = id === attachmentId ? '' : ' the new version';
  if (refusal !== null) {
    return `Couldn’t upload${subject}. ${refusal}`;
  }
  return `${progress === undefined ? 'Waiting to upload' : 'Uploading'}${subject}`;
}
