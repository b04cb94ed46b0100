import {FRAME_POLICY} from '@inkleaf/model/embedLinks/framePolicy';
import type {CSSProperties} from 'react';
import type {EmbedViewProps} from '../../mediaPorts';

/** The `key` replaces the frame, since changing its `src` would add a history entry. */
export function EmbedView({url, title}: EmbedViewProps) {
  return (
    <iframe
      key={url}
      {...FRAME_POLICY}
      src={url}
      title={title}
      style={frameStyle}
    />
  );
}

const frameStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  // A frame whose page has another scheme gets an opaque canvas, so black text stays readable.
  colorScheme: 'dark',
};
