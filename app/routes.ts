import type { ArtworkItem } from '@/features/artwork/types';
import type { WantedDevice } from '@/features/devices/types';
import type { Picture } from '@/features/imaging/types';
import type { CastRecord } from '@/features/recents/types';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** Preview takes over a photo's temporary file. */
export type Previewed =
  { photo: Picture; sourceType: 'album' | 'camera' } | { artwork: ArtworkItem } | { record: CastRecord };

export type Routes = {
  Tabs: undefined;
  Camera: undefined;
  Preview: Previewed;
  /** With no device, the set-up is for whichever answers. */
  SetUp: { device?: WantedDevice };
  DeviceGuide: undefined;
  Recents: undefined;
  Product: { id: string };
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
