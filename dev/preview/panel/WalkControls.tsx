import type {ReactElement} from 'react';

import type {PreviewHandle} from '../phone/PreviewHandle';
import {Card} from './Card';
import {ChoiceGroup} from './ChoiceGroup';

const SPEED_FACTORS = [1, 5, 20];

interface WalkControlsProps {
  phone: PreviewHandle;
  speedFactor: number;
  onSpeedFactorChange(speedFactor: number): void;
}

export function WalkControls({
  phone,
  speedFactor,
  onSpeedFactorChange,
}: WalkControlsProps): ReactElement {
  const {walker, state} = phone;
  const polyline = phone.getRoute()?.polyline ?? [];
  const canWalk = polyline.length > 0 && state.get().position !== null;
  return (
    <Card title="Walk">
      <div className="buttons">
        <button
          className="primary"
          disabled={!canWalk}
          onClick={() => walker.followPolyline(polyline)}>
          Walk the route
        </button>
        <button
          disabled={!canWalk}
          onClick={() => walker.leavePolyline(polyline)}>
          Leave the route
        </button>
        <button disabled={!walker.isWalking()} onClick={walker.stop}>
          Stand still
        </button>
      </div>
      <ChoiceGroup
        label="Speed-up"
        choices={SPEED_FACTORS.map(factor => [`${factor}×`, factor])}
        value={speedFactor}
        onChange={onSpeedFactorChange}
      />
      {polyline.length === 0 && (
        <p className="hint">
          To get a route, choose a place in the app, then press Go here and
          Start.
        </p>
      )}
    </Card>
  );
}
