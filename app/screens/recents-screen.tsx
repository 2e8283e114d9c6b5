import { RecentsList } from '@/features/recents/components/recents-list';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';

export function RecentsScreen({ navigation }: ScreenProps<'Recents'>): ReactElement {
  return <RecentsList onOpen={(record) => navigation.navigate('Preview', { record })} onBack={navigation.goBack} />;
}
