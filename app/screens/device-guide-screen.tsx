import { Screen } from '@/components/layout/screen';
import { DeviceGuide } from '@/features/welcome/components/device-guide';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';

export function DeviceGuideScreen({ navigation }: ScreenProps<'DeviceGuide'>): ReactElement {
  return (
    <Screen title="Will my device work?" onBack={navigation.goBack}>
      <DeviceGuide />
    </Screen>
  );
}
