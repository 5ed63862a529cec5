import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import type { Session } from '../../types/feed';

interface SessionTextProps extends Omit<AppTextProps, 'style'> {
  session: Session;
}

/** Text about `session`, struck through when the session is cancelled. */
export function SessionText({
  session,
  ...textProps
}: SessionTextProps): ReactElement {
  return session.status === 'cancelled' ? (
    <AppText
      {...textProps}
      color="textSecondary"
      style={[styles.text, styles.cancelled]}
    />
  ) : (
    <AppText {...textProps} style={styles.text} />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
