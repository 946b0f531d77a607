import type { AppSwitcherService } from '@/lib/device/device-services';

export interface FakeAppSwitcher extends AppSwitcherService {
  setOpen(isOpen: boolean): void;
}

export function createFakeAppSwitcher(): FakeAppSwitcher {
  const listeners = new Set<(isCovered: boolean) => void>();
  return {
    protectSnapshots(onCoverChange) {
      listeners.add(onCoverChange);
      return () => void listeners.delete(onCoverChange);
    },
    setOpen: (isOpen) => listeners.forEach((listener) => listener(isOpen)),
  };
}
