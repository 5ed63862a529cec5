import { createContext, useContext, type ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '../domain/search';
import { useTheme } from '../theme/theme';

/** The keyword whose matches every `Highlight` below the provider marks. */
export const HighlightContext = createContext('');

/** Belongs inside a text component. */
export function Highlight({ text }: { text: string }): ReactNode {
  const keyword = useContext(HighlightContext);
  const { foreground: color, background: backgroundColor } =
    useTheme().tones.warning;
  if (keyword === '') {
    return text;
  }
  return splitByMatches(text, keyword).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={{ color, backgroundColor }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
