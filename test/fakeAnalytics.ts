import type { Analytics, AnalyticsEvent } from '../src/ports';

/** Records in memory what would have been sent. */
export function fakeAnalytics(): Analytics & { events: AnalyticsEvent[]; exceptions: unknown[] } {
  let enabled = true;
  const [events, exceptions]: [AnalyticsEvent[], unknown[]] = [[], []];
  return {
    events,
    exceptions,
    capture: (event) => void (enabled && events.push(event)),
    captureException: async (error) => void (enabled && exceptions.push(error)),
    isEnabled: async () => enabled,
    setEnabled: async (choice) => void (enabled = choice),
  };
}
