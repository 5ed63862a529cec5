import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/layout/Screen';

/** Continues the native launch screen while storage is read. */
export function SplashScreen(): ReactElement {
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        aria-label="Enaga"
        style={styles.center}
      >
        <Illustration name="mascot" size={160} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
