import type {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import type {DeviceAttachment, Upload} from '@inkleaf/sync/files/types';
import {useSyncExternalStore} from 'react';
import {createRequiredContext} from '../core/createRequiredContext';

export const [AttachmentServiceContext, useAttachmentService] =
  createRequiredContext<AttachmentService>('AttachmentServiceContext');

function useServiceValue<Value>(
  getValue: (service: AttachmentService) => Value,
): Value {
  const service = useAttachmentService();
  return useSyncExternalStore(service.subscribe, () => getValue(service));
}

export function useAttachments(): ReadonlyMap<string, DeviceAttachment> {
  return useServiceValue(service => service.getAttachments());
}

export function useAttachment(
  attachmentId: string,
): DeviceAttachment | undefined {
  return useServiceValue(service => service.getAttachments().get(attachmentId));
}

export function useUploads(): readonly Upload[] {
  return useServiceValue(service => service.getUploads());
}
