import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {PageControls} from '../components/pages/PageList';
import type {RecordingTarget} from './mediaPorts';

/** Each method resolves with no files when the user cancels. Release the files after use. */
export interface FilePickers {
  /** Needs the camera permission. */
  takePhoto(): Promise<LocalFile[]>;
  /** Needs the camera and microphone permissions. */
  recordVideo(target: RecordingTarget): Promise<LocalFile[]>;
  pickAudio(): Promise<LocalFile[]>;
  pickFromGallery(mediaType: 'photo' | 'video'): Promise<LocalFile[]>;
  pickDocuments(options: {isMultiple: boolean}): Promise<LocalFile[]>;
}

export type PermissionName = 'camera' | 'microphone';

export interface DevicePermissions {
  /** Shows the system's prompt on first use. `unavailable` means that the device lacks the hardware. */
  requestPermission(
    name: PermissionName,
  ): Promise<'granted' | 'denied' | 'unavailable'>;
  /** Absent in browsers, which let no page open their settings. */
  openSettings?(): Promise<void>;
}

export interface PdfViewProps extends PageControls {
  uri: string;
  onError(failure: 'password_protected' | 'corrupt'): void;
}

/** What another app sent through the system's share sheet. */
export interface IncomingShare {
  id: string;
  title: string;
  /** The shared text, URL or both; may be empty. */
  text: string;
  files: LocalFile[];
}

/** Shares are stored before the app starts, so they survive a restart and having to sign in. */
export interface ShareInbox {
  /** Returns the newest share. Its files are valid until it is removed. */
  getLatestShare(): Promise<IncomingShare | null>;
  removeShare(shareId: string): Promise<void>;
  clearShares(): Promise<void>;
}
