import { startApp } from './owner';

import colors from '@/constants/colors.json';
import { screen } from '@testing-library/react-native';

test("classes become styles, with the theme's colours", async () => {
  await startApp();
  expect(screen.getByLabelText('Album')).toHaveStyle({ minHeight: 44, backgroundColor: colors.light.card });
});
