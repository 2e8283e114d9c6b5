import type { Size } from '@/features/imaging/types';
import { Component, createElement } from 'react';
import { putInCache } from './file-system';

export const camera = {
  status: 'undetermined',
  /** The owner's answer to the prompt. */
  answer: 'granted',
  prompts: 0,
  /** True while another app has the camera. */
  isTaken: false,
  /** What each lens sees. A lens that sees nothing fails its shot. */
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

export class CameraView extends Component<{ facing: 'back' | 'front'; onCameraReady(): void; onMountError(): void }> {
  componentDidMount(): void {
    if (camera.status !== 'granted') throw new Error('The camera was opened without permission');
    void Promise.resolve().then(camera.isTaken ? this.props.onMountError : this.props.onCameraReady);
  }

  async takePictureAsync() {
    const view = camera.views[this.props.facing];
    if (!view) throw new Error('Failed to capture image');
    return { uri: putInCache(`Camera/${++taken}.jpg`, view.bytes), width: view.width, height: view.height };
  }

  render() {
    return createElement('ExpoCamera');
  }
}
