import { advance, press, startApp } from './owner';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { seedRecords } from '../support/seed-records';

export const rows = () => screen.queryAllByTestId('record-row');

/** Recent casts, with two casts of one picture. */
export async function openTwoRecents() {
  jest.setSystemTime(new Date(2027, 2, 4, 9, 30));
  await seedRecords(1);
  jest.setSystemTime(new Date(2027, 2, 4, 9, 31));
  await seedRecords(1);
  await startApp();
  await press('See all');
}

export async function swipe(row, translationX, restMs = 1000) {
  const [detector] = within(row).UNSAFE_getAllByType(GestureDetector);
  fireEvent(detector.children[0].children[0], 'layout', { nativeEvent: { layout: { width: 350 } } });
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX },
    { state: State.END, translationX },
  ];
  await act(async () =>
    fireGestureHandler(
      detector.props.gesture,
      events.map((event) => ({ velocityX: 0, ...event })),
    ),
  );
  await advance(restMs);
}
