import { useState, type ReactNode } from 'react';
import { regions } from '../src/domain/region';
import type { SampleSize } from './sample/loadSample';
import { choices, useStandIns, type Choice } from './standIns/settings';

export function Panel({ onSample }: { onSample(size: SampleSize): void }): ReactNode {
  const standIns = useStandIns();
  const [size, setSize] = useState({ jobs: 240, seed: 1 });
  return (
    <>
      <h2>Sample data</h2>
      <p>Replaces all that is in the app.</p>
      {(['jobs', 'seed'] as const).map((name) => (
        <label key={name}>
          {`Sample ${name}`}
          <input
            type="number"
            min={1}
            value={size[name]}
            onChange={({ target }) => setSize({ ...size, [name]: Number(target.value) })}
          />
        </label>
      ))}
      <p>
        {regions.map((region) => (
          <button
            key={region}
            onClick={() => onSample({ ...size, region })}
          >{`Load ${region} sample`}</button>
        ))}
      </p>

      <h2>Stand-ins</h2>
      {(Object.keys(choices) as Choice[]).map((name) => (
        <label key={name}>
          {choices[name].label}
          <select
            name={name}
            value={standIns[name]}
            onChange={({ target }) => useStandIns.setState({ [name]: target.value })}
          >
            {choices[name].options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Backend, after a reload
        <input
          name="backendUrl"
          placeholder="none"
          value={standIns.backendUrl}
          onChange={({ target }) => useStandIns.setState({ backendUrl: target.value })}
        />
      </label>
    </>
  );
}
