import type {Block} from '@inkleaf/model/blocks';
import {getEmbedLink} from '@inkleaf/model/embedLinks/parseEmbedLink';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/overlay/toast';

/** Renders nothing unless `block` has a valid link. */
export function OpenLinkButton({block}: {block: Block}) {
  const link = getEmbedLink(block);
  return link ? (
    <Button
      variant="text"
      label="Open link"
      onPress={() => Linking.openURL(link.url).catch(showErrorToast)}
    />
  ) : null;
}
