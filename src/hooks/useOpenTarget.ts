import { useCallback } from 'react';
import { useStore } from 'react-redux';

import type { NotificationTarget } from '../domain/notificationTarget';
import { selectRecordById } from '../store/selectors/recordSelectors';
import { profileSelected } from '../store/slices/usageSlice';
import type { RootState } from '../store/types';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens a notification's screen, for the child that it names. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();

  return useCallback(
    target => {
      if ('childId' in target) {
        // The screen would show a sibling in place of a deleted child.
        if (!selectRecordById(store.getState(), 'profile', target.childId)) {
          return;
        }
        store.dispatch(profileSelected(target.childId));
      }
      switch (target.kind) {
        case 'notice':
          navigation.navigate('NoticeDetail', { noticeId: target.itemId });
          break;
        case 'event':
          navigation.navigate('EventDetail', { eventId: target.itemId });
          break;
        case 'salon':
          navigation.navigate('SalonDetail', { salonId: target.itemId });
          break;
        case 'vaccine':
          navigation.navigate('VaccineDetail', { vaccineId: target.itemId });
          break;
        case 'vaccines':
        case 'checkups': {
          const section = target.kind === 'checkups' ? 'checkups' : 'routine';
          navigation.navigate(
            'Tabs',
            { screen: 'Vaccines', params: { section } },
            { pop: true },
          );
        }
      }
    },
    [navigation, store],
  );
}
