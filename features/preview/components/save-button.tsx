import { Button } from '@/components/ui/button';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { notify } from '@/services/notify';
import { openSystemSettings } from '@/services/permissions';
import { useState, type ReactElement } from 'react';
import { saveToAlbum, type Shown } from '../utils/save-to-album';

export function SaveButton({ shown, onDenied }: { shown(): Shown; onDenied(): void }): ReactElement {
  const [isSaving, setIsSaving] = useState(false);

  async function save(): Promise<void> {
    setIsSaving(true);
    const outcome = await saveToAlbum(shown()).catch(() => 'failed');
    setIsSaving(false);
    if (outcome === 'saved') notify.success('Saved to album');
    else if (outcome === 'denied') onDenied();
    else notify.problem('The picture was not saved. Check that storage is not full, then try again.');
  }

  return <Button label="Save to album" shortLabel="Save" busy={isSaving} onPress={save} />;
}

export function AlbumDeniedSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <QuestionSheet
      title="Allow adding to your album"
      detail="The app needs permission to add photos. It cannot read your album."
      action="Open settings"
      onAction={openSystemSettings}
      onClose={onClose}
    />
  );
}
