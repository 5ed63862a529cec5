import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLocationRefresh } from '../hooks/useLocationRefresh';
import { CityScreen } from '../screens/city/CityScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { VaccinesScreen } from '../screens/vaccines/VaccinesScreen';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';
import { useBackupNote } from './useBackupNote';
import { useNotificationPresses } from './useNotificationPresses';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useLocationRefresh();
  useNotificationPresses();
  useBackupNote();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="City" component={CityScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Vaccines" component={VaccinesScreen} />
    </Tab.Navigator>
  );
}
