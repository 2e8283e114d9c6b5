import type { ArtworkItem } from '@/features/artwork/types';
import type { Crop, Picture } from '@/features/imaging/types';
import { pictureOf } from '@/features/recents/stores/recents-store';
import type { CastRecord, CastSource } from '@/features/recents/types';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** Preview takes over the picture's temporary file. */
export interface OpenPicture {
  picture: Picture;
  source: CastSource;
  crop?: Crop;
}

export type Routes = {
  Tabs: undefined;
  Camera: undefined;
  Preview: OpenPicture | { artwork: ArtworkItem };
  TestCard: undefined;
  Recents: undefined;
  Product: { id: string };
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function reopen(record: CastRecord): OpenPicture {
  const { sourceType, sourceRef, cropJson } = record;
  return { picture: pictureOf(record), source: { sourceType, sourceRef }, crop: cropJson };
}
