import {atom, useAtom, useAtomValue} from 'jotai';
import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  headingDegAtom,
  isLocationUncertainAtom,
  locationFixAtom,
} from '@/atoms/position';
import {StatusLine} from '@/components/StatusLine';
import {useAnnounceIfVisible} from '@/hooks/useStatusAnnouncement';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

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

/** The problem that has lasted `REPORT_DELAY_MS`. All screens share it, so it is spoken once and a new screen shows it at once. */
const lastingProblemAtom = atom<SensorProblem | null>(null);

/** Explains why the clock hours or distances on the screen are missing or unreliable. */
export function SensorStatus(): ReactElement | null {
  const {t} = useTranslation('place');
  const {services, store} = useAppRuntime();
  const announce = useAnnounceIfVisible();
  const problem = useAtomValue(sensorProblemAtom);
  const [lastingProblem, setLastingProblem] = useAtom(lastingProblemAtom);

  useEffect(
    () =>
      services.clock.setTimeout(
        () => setLastingProblem(problem),
        REPORT_DELAY_MS,
      ),
    [services, problem, setLastingProblem],
  );
  useEffect(
    () =>
      store.sub(lastingProblemAtom, () => {
        const newProblem = store.get(lastingProblemAtom);
        if (newProblem && newProblem !== 'noLocation') {
          announce(t(newProblem));
        }
      }),
    [store, announce, t],
  );

  const isShown = problem === 'noLocation' || problem === lastingProblem;
  return problem && isShown ? (
    <StatusLine {...APPEARANCES[problem]} text={t(problem)} />
  ) : null;
}
