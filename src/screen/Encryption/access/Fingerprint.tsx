import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {MONOSPACE_FONT_FAMILY} from '../../../utils/fonts';

/** 128 bits: too many to forge, and few enough to read out. */
const SHOWN_DIGIT_COUNT = 32;

export function formatFingerprint(fingerprint: string): string {
  const digits = fingerprint.slice(0, SHOWN_DIGIT_COUNT).toUpperCase();
  // The only breaking space is in the middle, so that a wrapped fingerprint has two equal lines.
  return (digits.match(/.{16}/g) ?? [])
    .map(half => half.match(/.{4}/g)?.join('\u00a0'))
    .join(' ');
}

export function Fingerprint({fingerprint}: {fingerprint: string}) {
  return (
    <Text selectable variant="caption" style={styles.digits}>
      {formatFingerprint(fingerprint)}
    </Text>
  );
}

const styles = StyleSheet.create({digits: {fontFamily: MONOSPACE_FONT_FAMILY}});
