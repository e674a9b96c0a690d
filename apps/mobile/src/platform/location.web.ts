import type {
  LocationProblem,
  LocationSensor,
} from '@item-sharing/shared/services';
import { FIRST_FIX, fixOf, POSITION_ERROR } from './geolocation-api';

const PERMISSION_PROBLEMS = {
  granted: null,
  prompt: 'denied',
  denied: 'blocked',
} as const;

async function check(): Promise<LocationProblem | null> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_PROBLEMS[state];
}

function positionProblem({ code }: GeolocationPositionError): LocationProblem {
  if (code === POSITION_ERROR.denied) return 'blocked';
  return code === POSITION_ERROR.unavailable ? 'servicesOff' : 'timedOut';
}

export const locationSensor: LocationSensor = {
  check,

  // A browser prompts only when a position is asked for.
  async ask() {
    const problem = await new Promise<LocationProblem | null>(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(null),
        error => resolve(positionProblem(error)),
        FIRST_FIX,
      ),
    );
    // A prompt that was merely closed fails like a refusal, but can be shown again.
    return problem === 'blocked' ? ((await check()) ?? 'servicesOff') : problem;
  },

  watch(onFix, onProblem) {
    const watchId = navigator.geolocation.watchPosition(
      position => onFix(fixOf(position)),
      error => onProblem(positionProblem(error)),
      { ...FIRST_FIX, enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

export const openLocationSettings:
  ((problem: LocationProblem) => Promise<void>) | null = null;
