import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Section } from './Section';

/** A titled card of an editor's text. Renders nothing for empty text. */
export function TextSection({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactElement | null {
  if (text.trim() === '') {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </Section>
  );
}
