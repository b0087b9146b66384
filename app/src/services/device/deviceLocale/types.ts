export interface DeviceLocale {
  language: string;
  region: string | undefined;
  decimalMark: '.' | ',';
  timeZone: string;
}
export type ReadDeviceLocale = () => DeviceLocale;
