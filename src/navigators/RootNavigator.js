import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import OnboardingScreen from "../app/onboarding/OnboardingScreen.js";
import AfterFirstScreen from "../app/shell/AfterFirstScreen.js";
import BackgroundEffects from "../app/shell/BackgroundEffects.js";
import { useTheme } from "../assets/theme/index.js";
import { OverlayProvider } from "../components/index.js";
import { useProfile } from "../features/profile/index.js";
import ROUTES from "../routes/routeNames.js";
import TabBar from "./bottomtabs/TabBar.js";
import TABS from "./bottomtabs/tabs.js";
import STACK_ROUTES from "./stackRoutes.js";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {Object.entries(TABS).map(([name, { getComponent }]) => (
      <Tab.Screen key={name} name={name} getComponent={getComponent} />
    ))}
  </Tab.Navigator>
);

const Stack = createNativeStackNavigator();

// No route uses a native modal presentation: iOS would draw it above sheets and the lock screen.
const SCREEN_OPTIONS = { headerShown: false };

const buildNavigationTheme = ({ isDark, colors }) => {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
};

const RootNavigator = ({ navigationRef }) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const hasProfile = Boolean(useProfile());

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {hasProfile ? (
            <>
              <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
              {Object.entries(STACK_ROUTES).map(([name, screenProps]) => (
                <Stack.Screen key={name} name={name} {...screenProps} />
              ))}
            </>
          ) : (
            <Stack.Screen name={ROUTES.ONBOARDING} component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        {hasProfile ? (
          <AfterFirstScreen>
            <BackgroundEffects />
          </AfterFirstScreen>
        ) : null}
      </OverlayProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
