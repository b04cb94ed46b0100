import {useIsFocused} from '@react-navigation/native';
import {useShortcut} from '../../hooks/useShortcut';

/** Handles Ctrl+Alt or Cmd+Option with `letter` while the screen is focused. */
export function useLetterShortcut(
  letter: string,
  handler: () => void,
  isEnabled = true,
): void {
  const isActive = useIsFocused() && isEnabled;
  // Windows reports AltGr as Ctrl+Alt; matching the character leaves "ń" and the like typeable.
  useShortcut(`Control+Alt+${letter}`, handler, isActive);
  // Option changes the character on macOS, so this matches the physical key.
  useShortcut(`Meta+Alt+Key${letter.toUpperCase()}`, handler, isActive);
}
