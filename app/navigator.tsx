import { TabStrip } from '@/components/layout/tab-strip';
import { useColors } from '@/hooks/use-colors';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { enableScreens } from 'react-native-screens';
import type { Routes } from './routes';
import { CameraScreen } from './screens/camera-screen';
import { DeviceGuideScreen } from './screens/device-guide-screen';
import { HomeScreen } from './screens/home-screen';
import { PreviewScreen } from './screens/preview-screen';
import { ProductScreen } from './screens/product-screen';
import { RecentsScreen } from './screens/recents-screen';
import { SetUpScreen } from './screens/set-up-screen';
import { SettingsScreen } from './screens/settings-screen';
import { StoreScreen } from './screens/store-screen';

// Phones do this by default. Without it, a browser's keyboard still reaches the hidden tabs.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator();
const TAB_ICONS = { Home: 'home', Store: 'shopping-bag', Settings: 'settings' } as const;

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} icons={TAB_ICONS} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Store" component={StoreScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColors().page } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* From iOS 26 a drag anywhere goes back, which would fight with moving the picture. */}
      <Stack.Navigator screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="SetUp" component={SetUpScreen} />
        <Stack.Screen name="DeviceGuide" component={DeviceGuideScreen} />
        <Stack.Screen name="Recents" component={RecentsScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
