import { keepRedrawHistory, redrawHistoryOf } from '@/features/devices/stores/device-store';
import { createDriver } from '@/features/nfc/driver/tag-driver';
import { radio } from '@/features/nfc/radio';
import { create } from 'zustand';
import { Caster } from '../caster';
import type { CastSession } from '../types';

export const useCastStore = create<{ session: CastSession | null }>(() => ({ session: null }));

const driver = createDriver(radio, { read: redrawHistoryOf, write: keepRedrawHistory });

export const caster = new Caster(driver, (session) => useCastStore.setState({ session }));
