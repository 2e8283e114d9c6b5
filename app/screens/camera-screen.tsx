import { Screen } from '@/components/layout/screen';
import { CameraGate } from '@/features/camera/components/camera-gate';
import { Viewfinder } from '@/features/camera/components/viewfinder';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { openPhoto } from '../open-photo';
import type { Navigation } from '../routes';

export function CameraScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  // The camera is off while Preview covers it, and so during the cast.
  const isFocused = useIsFocused();
  return (
    <Screen title="Camera" hasFooter onBack={navigation.goBack}>
      <CameraGate>
        {isFocused && <Viewfinder onShot={(shot) => openPhoto(navigation, 'camera', Promise.resolve(shot))} />}
      </CameraGate>
    </Screen>
  );
}
