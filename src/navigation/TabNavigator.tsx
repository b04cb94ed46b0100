import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigationState} from '@react-navigation/native';
import {useFeatures} from '../hooks/useFeatures';
import {useLayout} from '../hooks/useLayout';
import {ScreenStack} from './ScreenStack';
import {TabBar} from './TabBar';
import {getRegisteredTabs, type RegisteredTab} from './tabs';
import {VisibilityView} from './VisibilityView';

const Tabs = createBottomTabNavigator();

function TabStack({tab}: {tab: RegisteredTab}) {
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.name === tab.routeName,
  );
  return (
    <VisibilityView isVisible={isSelected}>
      <ScreenStack screens={tab.stack} />
    </VisibilityView>
  );
}

export function TabNavigator() {
  const tabs = getRegisteredTabs(useFeatures());
  const {isDesktop} = useLayout();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{headerShown: false}}
      tabBar={props => !isDesktop && <TabBar tabs={tabs} {...props} />}>
      {tabs.map(tab => (
        <Tabs.Screen key={tab.name} name={tab.routeName}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
