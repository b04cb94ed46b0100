import {StyleSheet, View} from 'react-native';
import {LeafMark} from '../../components/LeafMark';
import {Text} from '../../components/Text';
import {useTheme} from '../../core/theme';

interface AuthArtworkProps {
  size: number;
}

/** Three layered leaves, with the app's name on the front one. */
export function AuthArtwork({size}: AuthArtworkProps) {
  const {colorScheme} = useTheme();
  const layerOffset = size * 0.05;
  const getLayerStyle = (depth: number) => [
    styles.layer,
    {top: depth * layerOffset, left: depth * layerOffset},
  ];
  return (
    <View
      style={{width: size + 2 * layerOffset, height: size + 2 * layerOffset}}>
      <LeafMark size={size} color="brandCyan" style={getLayerStyle(2)} />
      <LeafMark size={size} color="brandIndigo" style={getLayerStyle(1)} />
      <LeafMark
        size={size}
        color={colorScheme === 'dark' ? 'control' : 'header'}>
        <Text
          variant="display"
          color="onHeader"
          allowFontScaling={false}
          style={{fontSize: size * 0.17, lineHeight: size * 0.24}}>
          Inkleaf
        </Text>
        <Text
          color="onHeader"
          allowFontScaling={false}
          style={{
            fontSize: Math.max(12, size * 0.07),
            lineHeight: size * 0.12,
          }}>
          Notes, together
        </Text>
      </LeafMark>
    </View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute'}});
