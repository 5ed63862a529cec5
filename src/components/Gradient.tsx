import type { ReactElement } from 'react';

import { useDependencies } from '../ports/dependencies';
import type { LinearGradientProps } from '../ports/nativeViews';

/** Runs from the top left to the bottom right unless `start` and `end` say otherwise. */
export function Gradient(props: LinearGradientProps): ReactElement {
  const { LinearGradient } = useDependencies();
  return (
    <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />
  );
}
