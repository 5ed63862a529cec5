import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import {
  getSuggestedMilestones,
  hasLine,
  toggleLine,
} from '../../../domain/milestones';
import { SPACING } from '../../../theme/metrics';

interface MilestoneSuggestionsProps {
  ageMonths: number;
  text: string;
  onChangeText: (text: string) => void;
}

/** A suggestion becomes a line of its own, so nothing that was typed is replaced. */
export function MilestoneSuggestions({
  ageMonths,
  text,
  onChangeText,
}: MilestoneSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const labels = getSuggestedMilestones(ageMonths).map(milestone =>
    t(`diary.milestones.${milestone}`),
  );
  return (
    <Field label={t('diary.editor.suggestions')}>
      <View style={styles.chips}>
        {labels.map(label => {
          const isSelected = hasLine(text, label);
          return (
            <Chip
              key={label}
              role="checkbox"
              icon={isSelected ? 'check' : 'plus'}
              label={label}
              isSelected={isSelected}
              onPress={() => onChangeText(toggleLine(text, label))}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
