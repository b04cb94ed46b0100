import type {Block} from '@inkleaf/model/blocks';
import {getEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {Button} from '../../components/Button';
import {openExternalUrl} from '../../components/openExternalUrl';

/** Renders nothing unless `block` has a valid link. */
export function OpenLinkButton({block}: {block: Block}) {
  const link = getEmbedLink(block);
  return link ? (
    <Button
      variant="text"
      label="Open link"
      onPress={() => openExternalUrl(link.url)}
    />
  ) : null;
}
