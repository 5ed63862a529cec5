import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/ListRow';
import { MascotScene } from '../../components/MascotScene';
import { useAppDispatch } from '../../store/hooks';
import { firstLaunchCompleted } from '../../store/slices/usageSlice';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';
import { HomeWardRow } from '../common/HomeWardRow';

const MIN_SCENE_SIZE = 120;
const MAX_SCENE_SIZE = 260;
/** The height of the texts and buttons at the default text size. */
const CONTROLS_HEIGHT = 520;

export function FirstLaunchScreen({
  navigation,
}: ScreenProps<'FirstLaunch'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const freeHeight =
    useWindowDimensions().height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const sceneSize = Math.min(
    MAX_SCENE_SIZE,
    Math.max(MIN_SCENE_SIZE, freeHeight),
  );

  return (
    <Screen>
      <ScrollContent
        contentStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <Button
          variant="text"
          isCompact
          label={t('launch.skip')}
          onPress={() => dispatch(firstLaunchCompleted())}
          style={styles.skip}
        />
        <View style={styles.intro}>
          <View style={styles.scene}>
            <MascotScene size={sceneSize} illustration="teddyBear" />
            <Illustration
              name="balloon"
              size={sceneSize * 0.24}
              style={styles.balloon}
            />
            <Illustration
              name="babyBottle"
              size={sceneSize * 0.18}
              style={styles.bottle}
            />
          </View>
          <AppText role="heading" variant="display" style={styles.centered}>
            {t('launch.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.centered}>
            {t('launch.intro')}
          </AppText>
        </View>
        <ListGroup>
          <HomeWardRow subtitle={t('common.optional')} />
        </ListGroup>
        <Button
          label={t('profiles.add.child')}
          onPress={() => navigation.navigate('ChildEditor')}
        />
        <Button
          variant="secondary"
          label={t('profiles.add.pregnancy')}
          onPress={() => navigation.navigate('PregnancyEditor')}
        />
        <Button
          variant="text"
          isCompact
          icon="backup-restore"
          label={t('backup.restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end' },
  intro: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  scene: { alignSelf: 'center', marginBottom: SPACING.md },
  balloon: { position: 'absolute', top: '4%', left: '-8%' },
  bottle: { position: 'absolute', bottom: '-2%', right: '-4%' },
  centered: { textAlign: 'center' },
});
