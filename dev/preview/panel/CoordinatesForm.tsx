import {type ReactElement, type SubmitEvent, useState} from 'react';

import {type Coordinates, coordinatesSchema} from '@gilnoon/domain';

interface CoordinatesFormProps {
  position: Coordinates | null;
  onSubmit(position: Coordinates): void;
}

function parseCoordinates(text: string): Coordinates | undefined {
  const [, lat, lon] = /^\s*(-?[\d.]+)[,\s]+(-?[\d.]+)\s*$/.exec(text) ?? [];
  return coordinatesSchema.safeParse({lat: Number(lat), lon: Number(lon)}).data;
}

/** Follows `position` until the user types. */
export function CoordinatesForm({
  position,
  onSubmit,
}: CoordinatesFormProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const text =
    draft ??
    (position ? `${position.lat.toFixed(6)}, ${position.lon.toFixed(6)}` : '');

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    const coordinates = parseCoordinates(text);
    setIsInvalid(!coordinates);
    if (coordinates) {
      onSubmit(coordinates);
      setDraft(null);
    }
  }

  return (
    <>
      <form className="field" onSubmit={handleSubmit}>
        <span>Coordinates</span>
        <input
          type="text"
          aria-label="Coordinates"
          aria-invalid={isInvalid}
          value={text}
          onChange={event => setDraft(event.target.value)}
        />
        <button>Move</button>
      </form>
      {isInvalid && (
        <p className="error" role="alert">
          Enter latitude and longitude, such as 37.4995, 127.0255.
        </p>
      )}
    </>
  );
}
