import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { refreshNfcStatus, useCanCast } from '@/features/nfc/stores/nfc-status-store';
import { useOnReturn } from '@/hooks/use-on-return';
import type { ReactElement } from 'react';
import { isActive } from '../cast-run';
import { useCastStore } from '../stores/cast-store';

export function CastButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const isCasting = useCastStore((store) => isActive(store.session));
  const canCast = useCanCast();
  useOnReturn(refreshNfcStatus);

  if (!canCast) {
    return (
      <Banner icon="slash" text="This phone has no NFC, so it cannot cast. You can still preview and save pictures." />
    );
  }
  return <Button kind="primary" icon="radio" label={label} disabled={isCasting} onPress={onPress} />;
}
