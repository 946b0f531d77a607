const REAL_TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'performance',
  'requestAnimationFrame',
  'cancelAnimationFrame',
] as const;

const { setTimeout: realSetTimeout, setInterval: realSetInterval } = globalThis;
const timers = new Set<ReturnType<typeof setTimeout>>();

// A jest.spyOn wrapper would make Testing Library treat the timers as fake.
function trackTimers(startTimer: typeof setInterval) {
  return (...args: Parameters<typeof setInterval>) => {
    const timer = startTimer(...args);
    timers.add(timer);
    return timer;
  };
}

/** Fakes only Date, which keeps ticking. Timers stay real, because requests take real time. */
export function installAppTimers() {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: [...REAL_TIMER_APIS] });
  Object.assign(globalThis, {
    setTimeout: trackTimers(realSetTimeout),
    setInterval: trackTimers(realSetInterval),
  });
}

/** Cancels every timer that the app has set, as killing its process would. */
export function cancelAppTimers() {
  timers.forEach(clearTimeout);
  timers.clear();
}

export function uninstallAppTimers() {
  cancelAppTimers();
  Object.assign(globalThis, { setTimeout: realSetTimeout, setInterval: realSetInterval });
  jest.useRealTimers();
}
