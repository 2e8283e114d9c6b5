import type { Size } from '@/features/imaging/types';
import { Component, createElement } from 'react';
import { Platform } from 'react-native';
import { colorAt, fromPng, paint, toPng } from '../support/raster';
import { putInCache } from './file-system';

export const camera = {
  status: 'undetermined',
  /** The owner's answer to the prompt. */
  answer: 'granted',
  prompts: 0,
  /** True while another app has the camera. */
  isTaken: false,
  /** What the viewfinder shows of each lens, mirrored for the front one. A lens that sees nothing fails its shot. */
  views: {} as Partial<Record<'back' | 'front', Size & { bytes: Uint8Array }>>,
  reset(): void {
    Object.assign(camera, { status: 'undetermined', answer: 'granted', prompts: 0, isTaken: false, views: {} });
  },
};

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: camera.status }),
  async requestCameraPermissionsAsync() {
    if (camera.status === 'undetermined') {
      camera.prompts++;
      camera.status = camera.answer;
    }
    return { status: camera.status };
  },
};

let taken = 0;

export class CameraView extends Component<{
  facing: 'back' | 'front';
  mirror?: boolean;
  ratio?: string;
  onCameraReady(): void;
  onMountError(): void;
}> {
  componentDidMount(): void {
    if (camera.status !== 'granted') throw new Error('The camera was opened without permission');
    // Android reports nothing of a camera that it cannot open.
    if (camera.isTaken && Platform.OS === 'android') return;
    void Promise.resolve().then(camera.isTaken ? this.props.onMountError : this.props.onCameraReady);
  }

  async takePictureAsync() {
    const view = camera.views[this.props.facing];
    if (!view) throw new Error('Failed to capture image');
    const { facing, mirror, ratio } = this.props;
    const seen = fromPng(view.bytes);
    // With no ratio, Android fills the viewfinder from the middle of a wider shot.
    const unseen = Platform.OS === 'android' && !ratio ? seen.width >> 2 : 0;
    const [width, height] = [seen.width + unseen * 2, seen.height];
    const shot = paint(width, height, (x, y) => {
      const column = (facing === 'front' && !mirror ? width - 1 - x : x) - unseen;
      return column < 0 || column >= seen.width ? [0, 0, 0] : colorAt(seen, column, y);
    });
    return { uri: putInCache(`Camera/${++taken}.jpg`, toPng(shot)), width, height };
  }

  render() {
    return createElement('ExpoCamera');
  }
}
