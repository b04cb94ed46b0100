import {findClipUrl, getSiteName} from '@inkleaf/model/clips';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {useFormikContext} from 'formik';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {FormField} from '../../components/form/FormField';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/overlay/toast';
import {SwitchRow} from '../../components/SwitchRow';
import {useLayout} from '../../hooks/useLayout';
import {usePlatform} from '../../hooks/usePlatform';
import {useIsOffline} from '../../hooks/useSyncStatus';

export interface ClipValues {
  text: string;
  title: string;
  shouldFetchPage: boolean;
}

export function ClipFields() {
  const {clipboard} = usePlatform();
  const {values, initialValues, setFieldValue} = useFormikContext<ClipValues>();
  const {isDesktop} = useLayout();
  const isOffline = useIsOffline();
  const url = findClipUrl(values.text);

  async function pasteText() {
    const text = await clipboard.readText().catch(() => '');
    if (text) {
      await setFieldValue('text', text);
    } else {
      showToast({message: 'Nothing to paste. Copy a link or text first.'});
    }
  }

  return (
    <>
      <FormField
        name="text"
        label="Link or text"
        placeholder="https://"
        multiline
        autoFocus={isDesktop && initialValues.text === ''}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={undefined}
        style={styles.text}
        trailing={
          values.text === '' && (
            <IconButton
              icon="content-paste"
              label="Paste"
              size={20}
              color="primary"
              onPress={pasteText}
            />
          )
        }
      />
      {url && (
        <SwitchRow
          label="Save the page"
          description={`Keeps the article and its pictures from ${getSiteName(url)}`}
          value={values.shouldFetchPage}
          onChange={isOn => void setFieldValue('shouldFetchPage', isOn)}
        />
      )}
      {url && values.shouldFetchPage && isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="You’re offline. The link is saved now, and the page when you reconnect."
        />
      )}
      <FormField
        name="title"
        label="Title"
        placeholder="Optional"
        maxLength={MAX_TITLE_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: {height: 96, textAlignVertical: 'top'},
});
