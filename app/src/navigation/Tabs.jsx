import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FileDropZone } from '../features/capture';
import { useLayout } from '../theme';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { wide } = useLayout();
  return (
    <FileDropZone>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {tabScreens.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </FileDropZone>
  );
}
