import { Button } from '@/components/ui/button';
import { EmptyScreen, Loading } from '@/components/ui/empty-state';
import { useOnReturn } from '@/hooks/use-on-return';
import { cameraPermission } from '@/services/camera-permission';
import { openSystemSettings } from '@/services/permissions';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';

/** Shows its children once the camera is allowed. */
export function CameraGate({ children }: { children: ReactNode }): ReactElement {
  const [isAllowed, setIsAllowed] = useState<boolean | null>(null);
  const firstAnswer = useRef<Promise<unknown> | null>(null);

  useOnReturn(
    useCallback(async () => {
      // Android's prompt itself counts as leaving and returning, so it is raised only once.
      const check = (ask: boolean) => cameraPermission({ ask }).catch(() => 'denied');
      const answer = firstAnswer.current ? firstAnswer.current.then(() => check(false)) : check(true);
      firstAnswer.current ??= answer;
      const status = await answer;
      // A browser may not remember what it has allowed.
      setIsAllowed((earlier) => (status === 'undetermined' ? Boolean(earlier) : status === 'granted'));
    }, []),
  );

  if (isAllowed === null) return <Loading label="Opening the camera" />;
  if (isAllowed) return <>{children}</>;
  return (
    <EmptyScreen icon="camera-off" message="Camera permission is denied. Allow it in settings to take a photo to cast.">
      <Button kind="primary" label="Open settings" onPress={openSystemSettings} />
    </EmptyScreen>
  );
}
