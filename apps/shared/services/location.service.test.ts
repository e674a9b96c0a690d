import { setImmediate as settle } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import type { Fix } from '../rules';
import {
  LocationTracker,
  originOf,
  type Home,
  type LocationProblem,
  type LocationSensor,
} from './location.service';

const PARIS = { lat: 48.8566, lng: 2.3522, accuracy: 10 };
const LYON = { lat: 45.764, lng: 4.8357, accuracy: 10 };
const MADRID = {
  name: 'Madrid',
  region: 'Madrid',
  country: 'Spain',
  lat: 40.4,
  lng: -3.7,
};
const HOME = { homeLat: 0, homeLng: 0, homeLabel: 'Null Island' };

async function startApp(
  permission: LocationProblem | null,
  saved = new Map<string, string>(),
) {
  const watches = new Set<{
    onFix: (fix: Fix) => void;
    onProblem: (problem: LocationProblem) => void;
  }>();
  const sensor = {
    check: vi.fn(async () => permission),
    ask: vi.fn(async () => permission),
    watch(onFix, onProblem) {
      const watch = { onFix, onProblem };
      watches.add(watch);
      return () => watches.delete(watch);
    },
  } satisfies LocationSensor;
  const tracker = await LocationTracker.restore(sensor, {
    getItem: async key => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
    removeItem: async key => void saved.delete(key),
  });
  tracker.resume();
  await settle();
  return {
    tracker,
    sensor,
    saved,
    watches,
    report: (fix: Fix) => watches.forEach(watch => watch.onFix(fix)),
    fail: (problem: LocationProblem) =>
      watches.forEach(watch => watch.onProblem(problem)),
    origin: (home: Home = HOME) => originOf(tracker.state, home),
  };
}

async function savedInParis() {
  const app = await startApp(null);
  app.report(PARIS);
  return app.saved;
}

describe('the origin', () => {
  it('is the saved home until the first fix, and zero is a valid home', async () => {
    const app = await startApp(null);
    expect(app.origin()).toMatchObject({ source: 'home', lat: 0, lng: 0 });
    expect(
      app.origin({ homeLat: null, homeLng: null, homeLabel: null }),
    ).toBeNull();
    app.report(PARIS);
    expect(app.origin()).toMatchObject({ source: 'device', ...PARIS });
  });

  it('is the last fix at the next start, until a new one comes', async () => {
    const app = await startApp(null, await savedInParis());
    expect(app.origin()).toMatchObject({ source: 'lastFix', ...PARIS });
  });

  it('is the chosen place, whatever the device says, across restarts', async () => {
    const first = await startApp(null);
    first.tracker.choosePlace(MADRID);
    first.report(PARIS);
    const app = await startApp(null, first.saved);
    app.report(LYON);
    expect(app.origin()).toMatchObject({ source: 'place', name: 'Madrid' });
    app.tracker.choosePlace(null);
    expect(app.origin()).toMatchObject({ source: 'device', ...LYON });
  });
});

describe('a problem', () => {
  it.each(['denied', 'blocked'] as const)(
    'of a %s permission erases the last fix, with no prompt',
    async problem => {
      const app = await startApp(problem, await savedInParis());
      expect(app.origin()?.source).toBe('home');
      expect([...app.saved.values()].join()).not.toContain(String(PARIS.lat));
      expect(app.sensor.ask).not.toHaveBeenCalled();
      expect(await app.tracker.locate()).toBe(problem);
      expect(app.sensor.ask).toHaveBeenCalledOnce();
      expect(app.watches.size).toBe(0);
    },
  );

  it.each(['servicesOff', 'timedOut'] as const)(
    'of %s keeps the last fix, and a late one still counts',
    async problem => {
      const app = await startApp(null, await savedInParis());
      const outcome = app.tracker.locate();
      await settle();
      app.fail(problem);
      expect(await outcome).toBe(problem);
      expect(app.origin()).toMatchObject({ source: 'lastFix', ...PARIS });
      app.report(LYON);
      expect(app.origin()).toMatchObject({ source: 'device', ...LYON });
    },
  );

  it('of signal is ignored once there is a fix', async () => {
    const app = await startApp(null);
    app.report(PARIS);
    app.fail('timedOut');
    expect(app.origin()?.source).toBe('device');
  });
});

describe('watching', () => {
  it('stops in the background, and takes a new fix on return', async () => {
    const app = await startApp(null);
    app.report(PARIS);
    app.tracker.pause();
    expect(app.watches.size).toBe(0);
    app.tracker.resume();
    await settle();
    expect(app.origin()?.source).toBe('lastFix');
    app.report(LYON);
    expect(app.origin()).toMatchObject({ source: 'device', ...LYON });
  });

  it('runs once, and never in the background, however fast the app comes and goes', async () => {
    const { tracker, watches } = await startApp(null);
    tracker.resume();
    tracker.resume();
    await settle();
    expect(watches.size).toBe(1);
    tracker.resume();
    tracker.pause();
    await settle();
    expect(watches.size).toBe(0);
  });

  it('starts after a prompt that sent the app to the back, as Android’s does', async () => {
    const app = await startApp('denied');
    app.sensor.ask.mockImplementation(async () => {
      await settle();
      app.tracker.pause();
      app.tracker.resume();
      return null;
    });
    const outcome = app.tracker.locate();
    await vi.waitFor(() => expect(app.watches.size).toBe(1));
    app.report(PARIS);
    expect(await outcome).toEqual(PARIS);
  });
});
