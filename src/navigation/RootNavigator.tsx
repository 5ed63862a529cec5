import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePreferenceFailureToast } from '../hooks/usePreferenceFailureToast';
import { DiaryEntryEditorScreen } from '../screens/diary/editor/DiaryEntryEditorScreen';
import { PregWeightEditorScreen } from '../screens/diary/editor/PregWeightEditorScreen';
import { PhotoViewerScreen } from '../screens/diary/photos/PhotoViewerScreen';
import { DiarySearchScreen } from '../screens/diary/timeline/DiarySearchScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { FirstLaunchScreen } from '../screens/launch/FirstLaunchScreen';
import { NoticeDetailScreen } from '../screens/notifications/NoticeDetailScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { BirthEditorScreen } from '../screens/profiles/BirthEditorScreen';
import { ChildEditorScreen } from '../screens/profiles/ChildEditorScreen';
import { PregnancyEditorScreen } from '../screens/profiles/PregnancyEditorScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { SalonDetailScreen } from '../screens/salons/SalonDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { LicenseTextScreen } from '../screens/settings/LicenseTextScreen';
import { RestoreScreen } from '../screens/settings/RestoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SystemDetailScreen } from '../screens/systems/SystemDetailScreen';
import { UrgentHelpScreen } from '../screens/systems/UrgentHelpScreen';
import { CheckupEditorScreen } from '../screens/vaccines/editors/CheckupEditorScreen';
import { VaccinationEditorScreen } from '../screens/vaccines/editors/VaccinationEditorScreen';
import { VisitEditorScreen } from '../screens/vaccines/editors/VisitEditorScreen';
import { VaccineDetailScreen } from '../screens/vaccines/VaccineDetailScreen';
import { VaccineHistoryScreen } from '../screens/vaccines/VaccineHistoryScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsFirstLaunch } from '../store/slices/usageSlice';
import { useReducedMotion } from '../theme/motion';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isFirstLaunch = useAppSelector(selectIsFirstLaunch);
  const isMotionReduced = useReducedMotion();
  const theme = useNavigationTheme();
  usePreferenceFailureToast();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
          // Without an animation, a detached screen gets `display: 'none'`. Its
          // list would measure each row as 0 points high and mount all of them.
          detachPreviousScreen: !isMotionReduced,
        }}
      >
        {isFirstLaunch ? (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {/* The key closes these screens when First launch ends. */}
        <Stack.Group navigationKey={isFirstLaunch ? 'firstLaunch' : 'tabs'}>
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
          <Stack.Screen
            name="PregnancyEditor"
            component={PregnancyEditorScreen}
          />
          <Stack.Screen name="BirthEditor" component={BirthEditorScreen} />
          <Stack.Screen
            name="DiaryEntryEditor"
            component={DiaryEntryEditorScreen}
          />
          <Stack.Screen name="DiarySearch" component={DiarySearchScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen
            name="PregWeightEditor"
            component={PregWeightEditorScreen}
          />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
          <Stack.Screen name="SystemDetail" component={SystemDetailScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="SalonDetail" component={SalonDetailScreen} />
          <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
          <Stack.Screen name="VaccineDetail" component={VaccineDetailScreen} />
          <Stack.Screen
            name="VaccineHistory"
            component={VaccineHistoryScreen}
          />
          <Stack.Screen
            name="VaccinationEditor"
            component={VaccinationEditorScreen}
          />
          <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
          <Stack.Screen name="CheckupEditor" component={CheckupEditorScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
        </Stack.Group>
        {/* Outside the group, because a restore itself ends First launch. */}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
