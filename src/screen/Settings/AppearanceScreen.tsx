import {useDispatch, useSelector} from 'react-redux';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SegmentedControl} from '../../components/SegmentedControl';
import {selectAppearance, setAppearance} from '../../core/preferences.slice';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export default function AppearanceScreen() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  return (
    <ScreenLayout title="Appearance">
      <FormCard
        title="Light or dark"
        description="Automatic follows this device’s setting. The accent colour always shows which space you’re in.">
        <SegmentedControl
          label="Colour scheme"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value => dispatch(setAppearance(value))}
        />
      </FormCard>
    </ScreenLayout>
  );
}
