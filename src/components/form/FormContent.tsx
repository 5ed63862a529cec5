import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { ScrollContent } from '../layout/ScrollContent';
import { InvalidFieldsContext } from './Field';

interface FormContentProps {
  /** Each increase scrolls to the topmost invalid `Field`, if there is one. */
  submitCount: number;
  children: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** A scrolling column of fields. */
export function FormContent({
  submitCount,
  children,
}: FormContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const columnRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const column = columnRef.current;
    if (column && invalidFields.size > 0) {
      Promise.all(
        [...invalidFields].map(field => measureTop(field, column)),
      ).then(tops =>
        scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: false }),
      );
    }
  }, [invalidFields, submitCount]);

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={columnRef} collapsable={false} style={styles.column}>
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
});
