import type {RemoteCursor} from '@inkleaf/editor/protocol';
import type {Peer} from '@inkleaf/model/protocol';
import {useEffect, useLayoutEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTheme} from '../../../core/theme';
import {useUser} from '../../../hooks/useUser';
import {useUserColors} from '../../../hooks/useUserColors';
import type {UserColorGetter} from '../../../utils/userColors';
import {useNote} from '../NoteContext';

function getRemoteCursors(
  peers: readonly Peer[],
  ownUserId: string,
  getUserColor: UserColorGetter,
): RemoteCursor[] {
  return peers.flatMap(({clientId, userId, displayName, selection}) =>
    selection && userId !== ownUserId
      ? {clientId, displayName, selection, color: getUserColor(userId)}
      : [],
  );
}

/** Keeps the editor's read-only state, theme and co-editors' cursors current. */
export function useEditorSettings(): void {
  const {
    editor: {host},
    session,
    isReadOnly,
  } = useNote();
  const {colorScheme, colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const userId = useUser().id;
  const getUserColor = useUserColors();

  // Layout effects run before the editor's `ready`, so that its first frame has these settings.
  useLayoutEffect(() => host.setReadOnly(isReadOnly), [host, isReadOnly]);
  useLayoutEffect(
    () =>
      host.setTheme({
        colorScheme,
        fontScale,
        colors: {
          text: colors.text,
          secondaryText: colors.textSecondary,
          surface: colors.card,
          insetSurface: colors.inset,
          border: colors.track,
          primary: colors.primary,
          primaryTint: colors.tint,
        },
      }),
    [host, colorScheme, colors, fontScale],
  );

  useEffect(() => {
    const sendCursors = () =>
      host.setCursors(
        getRemoteCursors(session.getPeers(), userId, getUserColor),
      );
    sendCursors();
    return session.subscribe('peers', sendCursors);
  }, [host, session, userId, getUserColor]);
}
