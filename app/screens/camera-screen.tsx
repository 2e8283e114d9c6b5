import { Screen } from '@/components/layout/screen';
import { Loading } from '@/components/ui/empty-state';
import { CameraGate } from '@/features/camera/components/camera-gate';
import { Viewfinder } from '@/features/camera/components/viewfinder';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';
import { usePhotoOpener } from '../use-photo-opener';

export function CameraScreen({ navigation }: ScreenProps<'Camera'>): ReactElement {
  // The camera is off while Preview covers it, and so during the cast.
  const isFocused = useIsFocused();
  const { isOpening, open } = usePhotoOpener('camera');
  return (
    <Screen title="Camera" hasFooter onBack={navigation.goBack}>
      <CameraGate>
        {isOpening ? <Loading label="Opening the picture" /> : isFocused && <Viewfinder onShot={open} />}
      </CameraGate>
    </Screen>
  );
}
