import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

/** Each tab is `{ name, labelKey, icon, component, Indicator? }`. `Indicator` is drawn over the icon. */
export default function AppTabs({ tabs }) {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tab.Navigator>
  );
}
