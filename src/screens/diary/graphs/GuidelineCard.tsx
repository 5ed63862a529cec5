import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { getGainGuideline } from '../../../domain/pregnancyWeight';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SPACING } from '../../../theme/metrics';
import type { ChildProfile } from '../../../types/records';

function MissingFiguresRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="tulip" size={32} />}
        title={t('diary.pregnancy.guideline.missingTitle')}
        subtitle={t('diary.pregnancy.guideline.missingMessage')}
        onPress={() => navigation.navigate('PregnancyEditor')}
      />
    </ListGroup>
  );
}

/** The guideline for total gain; during a pregnancy without one, a way to get it. */
export function GuidelineCard({
  profile,
}: {
  profile: ChildProfile;
}): ReactElement | null {
  const { t } = useTranslation();
  const guideline = getGainGuideline(profile);
  if (!guideline) {
    return profile.kind === 'pregnancy' ? <MissingFiguresRow /> : null;
  }
  const { minKg: min, maxKg: max } = guideline;
  return (
    <Card>
      <View style={styles.header}>
        <Illustration name="tulip" size={28} />
        <AppText variant="bodyBold" style={styles.title}>
          {min === undefined
            ? t('diary.pregnancy.guideline.upperLimit', { max })
            : t('diary.pregnancy.guideline.range', { min, max })}
        </AppText>
      </View>
      <AppText variant="bodySmall">
        {t('diary.pregnancy.guideline.message')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('diary.pregnancy.guideline.credit')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
