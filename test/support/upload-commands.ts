import { planUpload } from '@/features/nfc/protocol/upload';

/** The upload that a cast tries first. */
export async function uploadCommands(...plan: Parameters<typeof planUpload>): Promise<Uint8Array[]> {
  const [best] = await planUpload(...plan);
  return best.commands();
}
