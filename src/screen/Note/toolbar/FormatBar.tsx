import {ToolbarPill} from '../../../components/ToolbarPill';
import {useLayout} from '../../../hooks/useLayout';
import {getFormatBarTools} from './formatTools';
import {ToolButtons} from './ToolButtons';

interface FormatBarProps {
  isWide: boolean;
}

/** The tools that the main toolbar lacks. A bar, unlike a menu, leaves the keyboard open. */
export function FormatBar({isWide}: FormatBarProps) {
  const overflow = useLayout().isWide ? 'wrap' : 'scroll';
  return (
    <ToolbarPill label="Formatting" overflow={overflow}>
      <ToolButtons tools={getFormatBarTools(isWide)} />
    </ToolbarPill>
  );
}
