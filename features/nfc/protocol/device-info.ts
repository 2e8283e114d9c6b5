import { deviceModels } from '@/features/devices/models';
import type { DeviceModel } from '@/features/devices/types';
import { hex } from './hex';
import type { Reply } from './replies';

const PANEL_RECORD = 0xa0;
const SERIAL_RECORD = 0xc0;
const FEATURES_RECORD = 0xd1;
const ONE_PLANE = 0x20;
/** The records that describe the product and not the unit, each with the most bytes that it has been seen to hold. */
const PRODUCT_RECORDS: Partial<Record<number, number>> = {
  0xa0: 7,
  0xa1: 7,
  0xb1: 1,
  0xb2: 1,
  0xb3: 1,
  0xd1: 7,
  0xe0: 14,
};

interface DeviceInfo {
  model: DeviceModel | undefined;
  /** The panel record in hex, which an owner can report to have the device added. */
  panelCode: string;
  /** In hex, without the serial or the UID. */
  productRecords: string[];
  compression: boolean;
  /** Whether the published unlock code is meant for this tag. A wrong one may count towards a lock-out. */
  takesUnlock: boolean;
}

/** Null for a tag that is not of the series. */
export function parseDeviceInfo({ status, data }: Reply): DeviceInfo | null {
  const records = splitRecords(data);
  const panel = records.get(PANEL_RECORD);
  if (status !== 'ok' || panel?.length !== 7) return null;

  const [maker, , planes] = panel;
  const x = (panel[3] << 8) | panel[4];
  const y = (panel[5] << 8) | panel[6];
  return {
    model: deviceModels.find(
      ({ reports }) => planes === ONE_PLANE && reports.maker === maker && reports.x === x && reports.y === y,
    ),
    panelCode: hex(panel),
    productRecords: [...records]
      .filter(([tag, value]) => value.length <= (PRODUCT_RECORDS[tag] ?? -1))
      .map(([tag, value]) => hex([tag, value.length, ...value])),
    compression: records.get(FEATURES_RECORD)?.[0] === 1,
    takesUnlock: /^SEA[ -~]{7}$/.test(String.fromCharCode(...(records.get(SERIAL_RECORD) ?? []))),
  };
}

function splitRecords(data: Uint8Array): Map<number, Uint8Array> {
  const records = new Map<number, Uint8Array>();
  for (let at = 0; at + 2 + data[at + 1] <= data.length; at += 2 + data[at + 1]) {
    records.set(data[at], data.subarray(at + 2, at + 2 + data[at + 1]));
  }
  return records;
}
