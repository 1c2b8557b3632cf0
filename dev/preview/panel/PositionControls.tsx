import type {ReactElement} from 'react';

import type {Coordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../sampleMap';
import {Card} from './Card';
import {ChoiceGroup} from './ChoiceGroup';
import {CoordinatesForm} from './CoordinatesForm';
import {Slider} from './Slider';
import type {PhoneSnapshot} from './usePhone';

const POSITION_CHOICES: [string, Coordinates | null][] = [
  ['Gangnam', SAMPLE_POSITIONS.gangnam],
  ['Sinchon', SAMPLE_POSITIONS.sinchon],
  ['Busan', SAMPLE_POSITIONS.busan],
  ['No fix', null],
];

export function PositionControls({
  phone: {state, walker},
  conditions,
}: PhoneSnapshot): ReactElement {
  function moveTo(position: Coordinates | null): void {
    walker.stop();
    state.update({position});
  }

  return (
    <Card title="Sensors">
      <ChoiceGroup
        label="Position"
        choices={POSITION_CHOICES}
        value={conditions.position}
        onChange={moveTo}
      />
      <CoordinatesForm position={conditions.position} onSubmit={moveTo} />
      <Slider
        label="Accuracy"
        min={3}
        max={60}
        unit=" m"
        value={conditions.accuracyM}
        onChange={accuracyM => state.update({accuracyM})}
      />
      <Slider
        label="Heading"
        min={0}
        max={359}
        unit="°"
        value={conditions.headingDeg}
        onChange={headingDeg => state.update({headingDeg})}
      />
      <ChoiceGroup
        label="Compass"
        choices={[
          ['Working', true],
          ['Silent', false],
        ]}
        value={conditions.headingDeg !== null}
        onChange={isWorking => state.update({headingDeg: isWorking ? 0 : null})}
      />
    </Card>
  );
}
