import {useDispatch, useSelector} from 'react-redux';
import {useShortcut} from '../../hooks/useShortcut';
import {QuickSwitcher} from './QuickSwitcher';
import {selectIsSwitcherOpen, setSwitcherOpen} from './search.slice';

export function QuickSwitcherHost() {
  const dispatch = useDispatch();
  const isOpen = useSelector(selectIsSwitcherOpen);
  useShortcut('Mod+k', () => dispatch(setSwitcherOpen(!isOpen)));
  return (
    isOpen && <QuickSwitcher onClose={() => dispatch(setSwitcherOpen(false))} />
  );
}
