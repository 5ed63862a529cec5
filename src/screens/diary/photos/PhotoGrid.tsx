import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoBatches } from '../../../domain/collections';
import { PhotoButton } from './PhotoButton';

interface PhotoGridProps {
  fileNames: string[];
  caption: string;
}

/** Two photos a row, except that three share one row of squares. */
export function PhotoGrid({
  fileNames,
  caption,
}: PhotoGridProps): ReactElement {
  const columnCount = fileNames.length === 3 ? 3 : 2;
  return (
    <View style={styles.grid}>
      {splitIntoBatches(fileNames, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((fileName, columnIndex) => (
            <PhotoButton
              key={columnIndex}
              fileName={fileName}
              fileNames={fileNames}
              caption={caption}
              style={columnCount === 3 ? styles.square : styles.landscape}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  square: { flex: 1, aspectRatio: 1 },
  landscape: { flex: 1, aspectRatio: 4 / 3 },
});
