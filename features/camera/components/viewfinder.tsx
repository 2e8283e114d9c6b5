import { Button } from '@/components/ui/button';
import { EmptyScreen } from '@/components/ui/empty-state';
import { Pressable } from '@/components/ui/pressable';
import type { ImageFile } from '@/features/imaging/types';
import { notify } from '@/services/notify';
import { CameraView, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** Android reports nothing of a camera that another app holds. */
const START_MS = 5000;

/** It outlasts the viewfinder, so that a retake keeps its lens. */
const useFacing = create<CameraType>(() => 'back');

// A browser would crop the view, and mirror any webcam, but do neither to its shot.
const AS_SHOT = {
  back: 'web:[&_video]:!object-contain web:[&_video]:![transform:none]',
  front: 'web:[&_video]:!object-contain web:[&_video]:![transform:scaleX(-1)]',
};

export function Viewfinder({ onShot }: { onShot(file: ImageFile): void }): ReactElement {
  const camera = useRef<CameraView>(null);
  const facing = useFacing();
  const [state, setState] = useState<'starting' | 'ready' | 'shooting' | 'broken'>('starting');

  useEffect(() => {
    if (state !== 'starting') return;
    const timer = setTimeout(() => setState('broken'), START_MS);
    return () => clearTimeout(timer);
  }, [state]);

  async function shoot(): Promise<void> {
    setState('shooting');
    const shot = await camera.current?.takePictureAsync({ isImageMirror: facing === 'front' }).catch(() => undefined);
    if (shot) onShot(shot);
    else notify.problem('The photo was not taken. Try again.');
    setState('ready');
  }

  if (state === 'broken') {
    return (
      <EmptyScreen icon="camera-off" message="The camera did not start. Close any other app that is using it.">
        <Button kind="primary" label="Retry" onPress={() => setState('starting')} />
      </EmptyScreen>
    );
  }
  return (
    <>
      <View testID="viewfinder" className={`mx-5 flex-1 overflow-hidden rounded-xl bg-black ${AS_SHOT[facing]}`}>
        <CameraView
          ref={camera}
          facing={facing}
          // A shot is what the viewfinder shows. Android would crop only the viewfinder unless it is given a ratio.
          mirror
          ratio="4:3"
          responsiveOrientationWhenOrientationLocked
          style={{ flex: 1 }}
          // A browser says so even after an error.
          onCameraReady={() => setState((now) => (now === 'starting' ? 'ready' : now))}
          onMountError={() => setState('broken')}
        />
      </View>
      <View className="flex-row items-center justify-center gap-10 py-5">
        <View className="w-11" />
        <Pressable
          aria-label="Take photo"
          disabled={state !== 'ready'}
          onPress={shoot}
          className="rounded-full border-4 border-primary p-1"
        >
          <View className="h-14 w-14 rounded-full bg-primary" />
        </Pressable>
        <Button
          icon="refresh-cw"
          iconOnly
          label={facing === 'back' ? 'Use the front camera' : 'Use the back camera'}
          onPress={() => useFacing.setState(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}
