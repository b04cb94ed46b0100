import {Suspense} from 'react';
import {collectOrderedItems} from '../../core/AppFeature';
import {ThemeProvider} from '../../core/theme';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntities} from '../../hooks/useEntities';
import {useFeatures} from '../../hooks/useFeatures';
import {getSpaceIcon, getSpaceLabel, sortSpaces} from '../../utils/spaces';
import {LeafMark} from '../LeafMark';
import {NavigationRow} from '../NavigationRow';
import {Popover, type Anchor} from '../overlay/Popover';

interface SpaceSwitcherProps {
  anchor: Anchor;
  onClose(): void;
}

export function SpaceSwitcher({anchor, onClose}: SpaceSwitcherProps) {
  const {spaceId, selectSpace} = useCurrentSpace();
  const spaces = sortSpaces(useEntities('spaces'));
  const actions = collectOrderedItems(
    useFeatures(),
    feature => feature.spaceSwitcherActions,
  );
  return (
    <Popover title="Spaces" anchor={anchor} onClose={onClose}>
      {spaces.map(space => (
        <ThemeProvider key={space.id} themeName={space.theme}>
          <NavigationRow
            label={getSpaceLabel(space)}
            icon={getSpaceIcon(space)}
            isSelected={space.id === spaceId}
            onPress={() => {
              selectSpace(space.id);
              onClose();
            }}>
            <LeafMark size={14} color="primary" />
          </NavigationRow>
        </ThemeProvider>
      ))}
      <Suspense>
        {actions.map(({Component}, index) => (
          <Component key={index} onClose={onClose} />
        ))}
      </Suspense>
    </Popover>
  );
}
