import type {CustomBlockRenderer} from '@native-html/render';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';

const URL_HOST = /^(?:https?:)?\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i;

/** Loads a linked image only on a press, since opening a note must contact no third party. */
export const ImageRenderer: CustomBlockRenderer = ({
  InternalRenderer,
  ...props
}) => {
  const {src: url = ''} = props.tnode.attributes;
  const [allowedUrl, setAllowedUrl] = useState<string>();
  return url.startsWith('data:') || url === allowedUrl ? (
    <InternalRenderer {...props} />
  ) : (
    <View style={styles.placeholder}>
      <Chip
        tone="neutral"
        icon="image-outline"
        label={`Show image from ${URL_HOST.exec(url)?.[1] ?? url}`}
        onPress={() => setAllowedUrl(url)}
      />
    </View>
  );
};

const styles = StyleSheet.create({placeholder: {flexDirection: 'row'}});
