import type {Attachment} from '@inkleaf/model/entities';
import {getExtension, removeExtension} from '@inkleaf/sync/files/fileTypes';
import {compareCodeUnits} from '../../utils/comparators';

const MAX_TARGET_COUNT = 3;

/** What browsers, file managers and editors append to a name: " (1)", " 2", "-3", " - Copy", "_edited". */
const COPY_SUFFIX = /^([ _-]*\(\d+\)|[ _-]+\(?(copy|edited|副本|\d{1,2})\)?)*$/;

function getBaseName(fileName: string): string {
  return removeExtension(fileName)
    .normalize('NFC')
    .toLowerCase()
    .replace(/^copy of /, '')
    .replace(/[\\/:*?"<>|]/g, '_');
}

function isCopyName(fileName: string, originalName: string): boolean {
  const baseName = getBaseName(fileName);
  const originalBaseName = getBaseName(originalName);
  return (
    baseName.startsWith(originalBaseName) &&
    COPY_SUFFIX.test(baseName.slice(originalBaseName.length))
  );
}

/** Editors save an edited .doc, .xls or .ppt file in the newer format. */
function getFormatFamily(fileName: string): string {
  return getExtension(fileName).replace(/^(\.doc|\.xls|\.ppt)x$/, '$1');
}

/**
 * Returns the attachments from which a shared file may have come, likeliest first: those with its
 * name, and the one last handed to another app. `openedIds` lists the most recently opened first.
 */
export function findReplaceTargets<
  Target extends Pick<Attachment, 'id' | 'fileName' | 'updatedAt'>,
>(
  fileName: string,
  attachments: readonly Target[],
  openedIds: readonly string[],
): Target[] {
  const getOpenedRank = ({id}: Target) =>
    openedIds.includes(id) ? openedIds.indexOf(id) : openedIds.length;
  const getNameRank = (target: Target) =>
    isCopyName(fileName, target.fileName) ? 0 : 1;
  return attachments
    .filter(
      target =>
        getFormatFamily(target.fileName) === getFormatFamily(fileName) &&
        (isCopyName(fileName, target.fileName) || target.id === openedIds[0]),
    )
    .sort(
      (first, second) =>
        getNameRank(first) - getNameRank(second) ||
        getOpenedRank(first) - getOpenedRank(second) ||
        compareCodeUnits(second.updatedAt, first.updatedAt),
    )
    .slice(0, MAX_TARGET_COUNT);
}
