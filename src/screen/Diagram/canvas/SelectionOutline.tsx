import {padBox, type Box} from '@inkleaf/diagram/geometry';
import {formatRoundedBox} from '@inkleaf/diagram/pathData';
import {useSyncExternalStore} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from '../../../core/theme';
import type {Viewport} from './Viewport';

interface SelectionOutlineProps {
  boxes: readonly Box[];
  viewport: Viewport;
}

export function SelectionOutline({boxes, viewport}: SelectionOutlineProps) {
  const {colors} = useTheme();
  const scale = useSyncExternalStore(viewport.subscribe, viewport.getScale);
  return boxes.map((box, index) => (
    <Path
      key={index}
      d={formatRoundedBox(padBox(box, 4), 13)}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2 / scale}
    />
  ));
}
