import { SetUpSteps } from '@/features/set-up/components/set-up-steps';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';

export function SetUpScreen({ navigation, route }: ScreenProps<'SetUp'>): ReactElement {
  return <SetUpSteps device={route.params.device} onBack={navigation.goBack} />;
}
