import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "./TabBar.js";
import TABS from "./tabs.js";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {Object.entries(TABS).map(([name, { getComponent }]) => (
      <Tab.Screen key={name} name={name} getComponent={getComponent} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
