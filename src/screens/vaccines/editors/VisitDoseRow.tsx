import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  includesDose,
  toDoseReference,
  type DoseReference,
} from '../../../domain/vaccines/doseReference';
import type {
  ScheduledDose,
  ScheduledVaccine,
} from '../../../domain/vaccines/schedule';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { DoseMarker } from '../DoseMarker';
import { useDoseTexts } from '../useDoseTexts';

/** At the default text size. With less room than this, the doses wrap below the name. */
const MIN_NAME_WIDTH = 96;

interface SelectionProps {
  selection: readonly DoseReference[];
  onToggle: (dose: ScheduledDose) => void;
}

function DoseCheckbox({
  dose,
  selection,
  onToggle,
}: SelectionProps & { dose: ScheduledDose }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = useDoseTexts().formatDoseTitle(toDoseReference(dose));
  const isChecked = includesDose(selection, dose);

  if (dose.record) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${title}: ${t('vaccines.statuses.done')}`}
        style={styles.target}
      >
        <DoseMarker doseIndex={dose.dose.index} status="done" />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onToggle(dose)}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          { borderColor: colors.primaryBorder },
          isChecked && {
            borderColor: colors.primary,
            backgroundColor: colors.primary,
          },
        ]}
      >
        <AppText
          variant="label"
          color={isChecked ? 'onPrimary' : 'primary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {dose.dose.index}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A vaccine with a checkbox per dose, laid out like a row of the paper handbook. */
export function VisitDoseRow({
  scheduled,
  ...selectionProps
}: SelectionProps & { scheduled: ScheduledVaccine }): ReactElement {
  const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <AppText variant="label" style={[styles.name, { flexBasis }]}>
        {scheduled.vaccine.name}
      </AppText>
      <View style={styles.doses}>
        {scheduled.doses.map(dose => (
          <DoseCheckbox key={dose.dose.index} dose={dose} {...selectionProps} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  // No `flexShrink`: Yoga would ignore the basis, and the row would not wrap.
  name: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  // Four columns, so that the first doses line up.
  doses: { flexDirection: 'row', flexWrap: 'wrap', width: 4 * MIN_TOUCH_SIZE },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
