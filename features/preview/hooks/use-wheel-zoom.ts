import type { RefObject } from 'react';
import type { View } from 'react-native';

export type OnZoom = (factor: number, focus: { x: number; y: number }) => void;

/** Phones pinch instead. */
export function useWheelZoom(_target: RefObject<View | null>, _onZoom: OnZoom, _onEnd: () => void): void {}
