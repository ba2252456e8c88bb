/** An Android setting on which ringing in the background depends. */
export type RingSetting = 'fullScreen' | 'battery';

export interface DeviceSettings {
  /** The settings that exist on this platform. */
  ringSettings: RingSetting[];
  isRingSettingGranted(setting: RingSetting): Promise<boolean>;
  openRingSetting(setting: RingSetting): Promise<void>;
  setKeepScreenOn(isEnabled: boolean): void;
  /** Closes the window that shows a call over the lock screen. */
  closeLockScreenWindow(): void;
}
