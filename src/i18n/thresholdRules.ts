import { formatReading } from '../domain/readings';
import type { ThresholdRule } from '../domain/records/thresholdRule';
import { thresholdsVersion as version, usStates, type UsState } from '../domain/usStates';
import { wordsFor } from './words';

function stateRule({ code, name, figure, citation }: UsState): ThresholdRule {
  const t = wordsFor('US');
  const none = code === 'DC' ? 'noneInDistrict' : 'none';
  const kind = figure === null ? none : citation ? 'cited' : 'published';
  const values = {
    state: name,
    citation,
    figure: figure && formatReading({ value: figure, unit: '32nds' }),
  };
  const wording = `${t(`threshold.state.${kind}`, values)} ${t('threshold.otherStates')}`;
  return {
    id: `US-${code}`,
    region: 'US',
    usState: code,
    value: figure,
    unit: '32nds',
    wording,
    version,
  };
}

function ukRule(): ThresholdRule {
  const figure = { value: '1.6', unit: 'mm' } as const;
  const wording = wordsFor('UK')('threshold.uk', { figure: formatReading(figure) });
  return { id: 'UK', region: 'UK', usState: null, ...figure, wording, version };
}

/** The bundled table: each place's figure, in its own unit, with the text that a sheet prints. */
export const thresholdRules: ThresholdRule[] = [ukRule(), ...usStates.map(stateRule)];
