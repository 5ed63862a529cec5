import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParamList } from '../types/navigation';

/**
 * To open a tab, call `navigate('Tabs', { screen }, { pop: true })`; without
 * `pop`, a stack screen would push a second tab navigator.
 */
export function useAppNavigation(): StackNavigationProp<RootStackParamList> {
  return useNavigation<StackNavigationProp<RootStackParamList>>();
}
