import type { ArtworkItem } from '@/features/artwork/types';
import type { PanelReport } from '@/features/devices/types';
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
  /** With a report it sets up that panel, and without one it checks a device that is known. */
  SetUp: { report?: PanelReport };
  Recents: undefined;
  Product: { id: string };
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
