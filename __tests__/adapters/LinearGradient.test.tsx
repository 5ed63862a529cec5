import { render, screen } from '@testing-library/react-native';
import NativeLinearGradient from 'react-native-linear-gradient';

import { LinearGradient } from '../../src/adapters/LinearGradient';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

beforeEach(() => {
  render(
    <LinearGradient
      colors={['red', 'blue']}
      style={{ padding: 16, borderRadius: 24 }}
    />,
  );
});

test('padding stays off the native view', () => {
  expect(screen.root).toHaveStyle({ padding: 16 });
  expect(screen.UNSAFE_getByType(NativeLinearGradient)).not.toHaveStyle({
    padding: 16,
  });
});

test('the gradient is clipped to the corner radius', () => {
  expect(screen.UNSAFE_getByType(NativeLinearGradient).parent).toHaveStyle({
    borderRadius: 24,
    overflow: 'hidden',
  });
});
