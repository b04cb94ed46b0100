import {Button} from '../../components/Button';
import {FormCard} from '../../components/FormCard';
import {useCopyText} from '../../hooks/useCopyText';
import {useServerUrl} from '../../hooks/useServerUrl';

function createBookmarklet(serverUrl: string): string {
  const clipUrl = JSON.stringify(`${serverUrl}/app/clip?url=`);
  return `javascript:void open(${clipUrl}+encodeURIComponent(location.href),"_blank","noopener")`;
}

export function BookmarkletCard() {
  const serverUrl = useServerUrl();
  const copyText = useCopyText();
  return (
    <FormCard
      title="Clip while you read"
      description="On a phone, choose Share and then Inkleaf. On a computer, add a bookmark and paste the bookmarklet as its address; one click then clips the page you’re on.">
      <Button
        variant="tinted"
        icon="bookmark-plus-outline"
        label="Copy bookmarklet"
        onPress={() =>
          copyText(createBookmarklet(serverUrl), 'Bookmarklet copied')
        }
      />
    </FormCard>
  );
}
