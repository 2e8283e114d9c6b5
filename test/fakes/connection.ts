// The native half of NetInfo, so that its own JavaScript runs.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const state = () => ({ type: connection.isOn ? 'wifi' : 'none', isConnected: connection.isOn, details: null });

export const connection = {
  isOn: true,
  set(isOn: boolean): void {
    connection.isOn = isOn;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
  },
};

NativeModules.RNCNetInfo.getCurrentState = async () => state();
