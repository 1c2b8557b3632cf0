import {atom, useAtomValue} from 'jotai';
import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  headingDegAtom,
  isLocationUncertainAtom,
  locationFixAtom,
} from '@/atoms/position';
import {StatusLine} from '@/components/StatusLine';
import {useStatusAnnouncement} from '@/hooks/useStatusAnnouncement';

/** The compass and the first good fix arrive within this time after a start, so a shorter gap is not reported. */
const REPORT_DELAY_MS = 2000;

const APPEARANCES = {
  noLocation: {icon: LocateOff, color: 'textMuted'},
  locationUncertain: {icon: TriangleAlert, color: 'hazardText'},
  headingUnavailable: {icon: Compass, color: 'hazardText'},
} as const;

type SensorProblem = keyof typeof APPEARANCES;

const sensorProblemAtom = atom((get): SensorProblem | null => {
  if (get(locationFixAtom) === null) {
    return 'noLocation';
  }
  if (get(isLocationUncertainAtom)) {
    return 'locationUncertain';
  }
  return get(headingDegAtom) === null ? 'headingUnavailable' : null;
});

/** A missing location is reported at once, the others after `REPORT_DELAY_MS`. */
function useLastingProblem(): SensorProblem | null {
  const problem = useAtomValue(sensorProblemAtom);
  const [delayedProblem, setDelayedProblem] = useState<SensorProblem | null>(
    null,
  );
  useEffect(() => {
    const timer = setTimeout(() => setDelayedProblem(problem), REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [problem]);
  return problem === 'noLocation' || problem === delayedProblem
    ? problem
    : null;
}

/** Explains why the clock hours or distances on the screen are missing or unreliable. */
export function SensorStatus(): ReactElement | null {
  const {t} = useTranslation('place');
  const problem = useLastingProblem();
  useStatusAnnouncement(
    problem && problem !== 'noLocation' ? t(problem) : null,
  );
  return problem && <StatusLine {...APPEARANCES[problem]} text={t(problem)} />;
}
