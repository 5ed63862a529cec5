import { screen } from '@testing-library/react-native';

import { pressTab } from './userActions';

export async function openCitySection(name: 'Events' | 'Salons') {
  await pressTab('City');
  await pressTab(name);
}

/** Returns the texts that match `pattern`, in screen order. */
export function getVisibleTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(element =>
    element
      .findAll(() => true)
      .flatMap(node => node.children.filter(child => typeof child === 'string'))
      .join(''),
  );
}
