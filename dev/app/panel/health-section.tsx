import { SAMPLE_KINDS, type Measurement } from '@triada/domain/health/measurements';
import { getStartInstant } from '@triada/domain/workouts/workout-interval';
import type { Workout } from '@triada/domain/workouts/records';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { browserHealth, healthEvents } from '../stand-ins/health';

function describeMeasurement(measurement: Measurement): string {
  return measurement.kind === 'weight'
    ? `${measurement.weightKg.toFixed(1)} kg`
    : `${measurement.activity}, ${measurement.minutes} min`;
}

function addWorkout(workout: Pick<Workout, 'activity' | 'minutes' | 'distanceKm'>): void {
  const startedAt = getStartInstant(new Date().toISOString(), workout.minutes);
  browserHealth.putSample(crypto.randomUUID(), { ...workout, kind: 'workout', startedAt });
}

function addWeight(weightKg: number): void {
  browserHealth.putSample(crypto.randomUUID(), {
    kind: 'weight',
    measuredAt: new Date().toISOString(),
    weightKg,
  });
}

export function HealthSection(): ReactNode {
  const [weightText, setWeightText] = useState('72.5');
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    healthEvents.addEventListener('change', rerender);
    return () => healthEvents.removeEventListener('change', rerender);
  }, []);
  const samples = browserHealth.listSamples();

  return (
    <section>
      <h3>Health</h3>
      <p>Turn on health sync in Settings. The app reads these samples when it next syncs.</p>
      <label>
        <input
          type="checkbox"
          checked={browserHealth.getGrantedKinds().length === 0}
          onChange={(event) => browserHealth.setGrantedKinds(event.target.checked ? [] : SAMPLE_KINDS)}
        />
        Deny health access
      </label>
      <p>
        <button onClick={() => addWorkout({ activity: 'walking', minutes: 35, distanceKm: 2.8 })}>
          Add a watch walk
        </button>{' '}
        <button onClick={() => addWorkout({ activity: 'weights', minutes: 43 })}>Add watch weights</button>
      </p>
      <p>
        <input
          type="number"
          aria-label="Scale reading in kg"
          style={{ width: 56 }}
          value={weightText}
          onChange={(event) => setWeightText(event.target.value)}
        />{' '}
        <button onClick={() => addWeight(Number(weightText))}>Add a scale reading</button>
      </p>
      <details>
        <summary>Health samples ({samples.length})</summary>
        {samples.map(({ sampleId, isOwn, measurement }) => (
          <p key={sampleId}>
            {describeMeasurement(measurement)} ({isOwn ? 'this app' : 'another app'}){' '}
            <button onClick={() => browserHealth.removeSample(sampleId)}>Remove sample</button>
          </p>
        ))}
      </details>
    </section>
  );
}
