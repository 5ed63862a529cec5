import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAvailability } from '../../store/selectors/feedSelectors';
import { selectChildren } from '../../store/selectors/profileSelectors';
import {
  selectDueNotices,
  selectOlderDoses,
} from '../../store/selectors/vaccineSelectors';
import { profileSelected } from '../../store/slices/usageSlice';
import type { Child } from '../../types/records';
import { DueNoticeRow } from './DueNoticeRow';

/** The family's next doses and checkups. Renders nothing when there are none. */
export function ComingUp(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const notices = useAppSelector(selectDueNotices);
  const olderDoses = useAppSelector(selectOlderDoses);
  const [childWithOlderDoses] = olderDoses.children;
  const isLoading = useAppSelector(
    state =>
      selectChildren(state).length > 0 &&
      selectAvailability(state, ['vaccines', 'checkups']) === 'loading',
  );

  function openVaccines(child?: Child): void {
    if (child) {
      dispatch(profileSelected(child.id));
    }
    navigation.navigate('Tabs', {
      screen: 'Vaccines',
      params: { section: 'routine' },
    });
  }

  if (!isLoading && notices.length === 0 && !childWithOlderDoses) {
    return null;
  }
  return (
    <Section
      title={t('vaccines.comingUp.title')}
      action={{ label: t('common.seeAll'), onPress: openVaccines }}
    >
      {isLoading ? (
        <SkeletonCards shape="thumbnail" cardCount={1} />
      ) : (
        <ListGroup>
          {notices.map((notice, index) => (
            <DueNoticeRow key={index} notice={notice} />
          ))}
          {childWithOlderDoses && (
            <ListRow
              leading={<Illustration name="openBook" size={28} />}
              title={t('vaccines.comingUp.olderDoses', {
                count: olderDoses.doseCount,
              })}
              subtitle={olderDoses.children
                .map(({ name }) => name)
                .join(t('common.listSeparator'))}
              onPress={() => openVaccines(childWithOlderDoses)}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
