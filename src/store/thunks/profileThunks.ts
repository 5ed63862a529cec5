import { v4 as generateUuid } from 'uuid';

import { getAvailableAvatars } from '../../domain/profiles';
import { getOwnedRecords } from '../../domain/records';
import { discardExport } from '../../services/backup/createBackupFile';
import type { CalendarDate } from '../../types/common';
import type { Child, ChildProfile, Pregnancy } from '../../types/records';
import { selectChildren, selectPregnancy } from '../selectors/profileSelectors';
import { profileDeleted } from '../slices/recordsSlice';
import { profileSelected } from '../slices/usageSlice';
import type { AppThunk } from '../types';
import { deleteRecords, saveRecords } from './recordThunks';

type NewProfile =
  Omit<Child, 'id' | 'createdAt'> | Omit<Pregnancy, 'id' | 'createdAt'>;

/** Saves `profiles` in one write and selects the first. A new one gets its id here. */
export function saveProfiles(
  profiles: (ChildProfile | NewProfile)[],
): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const createdAt = new Date(clock.getNow()).toISOString();
    const records = profiles.map(profile => ({
      id: generateUuid(),
      createdAt,
      ...profile,
    }));
    await dispatch(
      saveRecords(records.map(record => ({ kind: 'profile', record }))),
    );
    if (records[0]) {
      dispatch(profileSelected(records[0].id));
    }
  };
}

type Newborn = Pick<Child, 'name' | 'sex'>;

/** The child keeps the pregnancy's id, and with it the pregnancy weights. */
export function convertPregnancy(
  birthDate: CalendarDate,
  baby: Newborn,
  twin?: Newborn,
): AppThunk {
  return async (dispatch, getState) => {
    const pregnancy = selectPregnancy(getState());
    if (!pregnancy) {
      throw new Error('convertPregnancy requires a pregnancy profile');
    }
    const siblings = selectChildren(getState());
    const [avatar] = getAvailableAvatars(siblings);
    const [twinAvatar] = getAvailableAvatars([...siblings, { avatar }]);
    const birth = { kind: 'child', birthDate, ward: pregnancy.ward } as const;

    const profiles: NewProfile[] = [
      { ...pregnancy, ...birth, ...baby, avatar },
    ];
    if (twin) {
      profiles.push({ ...birth, ...twin, avatar: twinAvatar });
    }
    await dispatch(saveProfiles(profiles));
  };
}

/** The profile goes last, so an interrupted deletion leaves no ownerless record. */
export function deleteProfile(profile: ChildProfile): AppThunk {
  return async (dispatch, getState, dependencies) => {
    await dispatch(
      deleteRecords([
        ...getOwnedRecords(getState().records, profile.id),
        { kind: 'profile', record: profile },
      ]),
    );
    dispatch(profileDeleted(profile.id));
    await discardExport(dependencies);
  };
}
