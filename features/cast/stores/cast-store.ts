import { radio } from '@/features/nfc/radio';
import { create } from 'zustand';
import { Caster } from '../caster';
import type { CastSession } from '../types';

export const useCastStore = create<{ session: CastSession | null }>(() => ({ session: null }));

export const caster = new Caster(radio, (session) => useCastStore.setState({ session }));
