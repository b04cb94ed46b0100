import type {NoteMetadata} from './entities';

/** `GET /inbox/senders`: the confirmed addresses that count as the user's, besides the account's own. */
export interface InboxSendersResponse {
  emails: string[];
}

export type OfficialAccountLocation = Pick<
  NoteMetadata,
  'spaceId' | 'folderId'
>;

/** `GET /official-account` */
export interface OfficialAccountStatus {
  /** Null on a server without an official account. */
  accountName: string | null;
  isLinked: boolean;
  location: OfficialAccountLocation;
}

/** `POST /official-account/link-code` */
export interface LinkCode {
  code: string;
  expiresAt: string;
}
