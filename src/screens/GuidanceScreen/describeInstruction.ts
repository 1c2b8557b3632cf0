import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {match} from 'ts-pattern';

import type {GuidanceView} from '@/atoms/guidance';
import type {Glyph} from '@/components/Icon';
import type {GuidancePlan} from '@/guidance/GuidancePlan';
import type {
  DestinationPointer,
  Instruction,
  Pointer,
  RelativeSide,
} from '@/guidance/Instruction';
import {
  describeIndoorLocation,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import {getHazardKind} from '@/speech/phrases/stepNames';
import type {Maneuver} from '@gilnoon/domain';

import type {
  DescriptionContext,
  InstructionContent,
} from './InstructionContent';
import {describeHazard} from './describeHazard';
import {
  createDirectionLine,
  createDistanceLine,
  createWordLine,
} from './instructionLines';

type InstructionOf<Kind> = Extract<Instruction, {kind: Kind}>;
type PointerContent = Pick<
  InstructionContent,
  'lines' | 'details' | 'dialHour'
>;

const TURNS: Record<Maneuver, {icon: Glyph; side: RelativeSide}> = {
  left: {icon: CornerUpLeft, side: 'left'},
  right: {icon: CornerUpRight, side: 'right'},
  slight_left: {icon: ArrowUpLeft, side: 'left'},
  slight_right: {icon: ArrowUpRight, side: 'right'},
  uturn: {icon: Undo2, side: 'behind'},
  straight: {icon: ArrowUp, side: 'ahead'},
  arrive: {icon: ArrowUp, side: 'ahead'},
};

function describePointer(
  context: DescriptionContext,
  {hour, distanceM}: Pointer,
  side: RelativeSide,
  details: string[],
): PointerContent {
  return {
    lines: [
      createDirectionLine(context, hour, side),
      createDistanceLine(context, distanceM),
    ],
    details: [
      ...details,
      hour === null ? context.t('detail.headingUnavailable') : '',
    ],
    dialHour: hour,
  };
}

function describeWalk(
  context: DescriptionContext,
  walk: InstructionOf<'walk'>,
): InstructionContent {
  const {t, wording} = context;
  const {nextStep} = walk;
  // The last link, to the door, is unmapped: its maneuver is not a turn to make.
  const isLastLink = nextStep.pathKind === 'approach' && nextStep.index > 0;
  const next =
    getHazardKind(nextStep) ?? (isLastLink ? 'arrive' : nextStep.maneuver);
  return {
    tone: 'plain',
    icon: Footprints,
    title: t(`title.walk.${walk.hour === null ? 'short' : wording}`),
    ...describePointer(context, walk, 'ahead', [t(`next.${next}`)]),
  };
}

function describeTurn(
  context: DescriptionContext,
  {maneuver, hour, distanceM}: InstructionOf<'turn'>,
): InstructionContent {
  const {t, wording, formatDistance} = context;
  const {icon, side} = TURNS[maneuver];
  const titleName =
    maneuver === 'straight' || maneuver === 'arrive' ? 'walk' : maneuver;
  return {
    tone: 'turn',
    icon,
    title: t(`title.${titleName}.${wording}`),
    lines: [
      createDirectionLine(context, hour, side),
      createWordLine(t('line.now')),
    ],
    details: [t('detail.walkOn', {distance: formatDistance(distanceM)})],
    dialHour: hour,
  };
}

function describeOffRoute(
  context: DescriptionContext,
  {wayBack, reroute}: InstructionOf<'off_route'>,
  count: number,
): InstructionContent {
  const {t, wording} = context;
  const status = match(reroute.phase)
    .with('waiting', () => t('detail.rerouteWaiting', {count}))
    .with('requesting', () => t('detail.rerouteRequesting'))
    .with('failed', () => t('detail.rerouteFailed', {count}))
    .exhaustive();
  return {
    tone: 'alert',
    icon: TriangleAlert,
    title: t(`title.offRoute.${wayBack ? wording : 'short'}`),
    ...(wayBack
      ? describePointer(context, wayBack, 'behind', [status])
      : {lines: [createWordLine(t('line.rerouting'))], details: [status]}),
  };
}

/** Without an entrance the place's point can lie indoors, so only its side is given and the dial does not point. */
function describeDestination(
  context: DescriptionContext,
  {hour, side, distanceM}: DestinationPointer,
  {place, entrance}: GuidancePlan,
): PointerContent {
  const {i18n, t} = context;
  const entranceHour = entrance === null ? null : hour;
  return {
    lines: [
      entranceHour === null
        ? createWordLine(t(`destinationSide.${side}`))
        : createDirectionLine(context, entranceHour, side),
      createDistanceLine(context, distanceM),
    ],
    details: [
      entrance === null
        ? t('detail.entranceUnknown')
        : joinPhrases([
            entrance.label,
            entrance.stepFree !== null && describeStepAccess(i18n, entrance),
          ]),
      describeIndoorLocation(i18n, place),
    ],
    dialHour: entranceHour ?? undefined,
  };
}

export function describeInstruction(
  context: DescriptionContext,
  {instruction, plan}: GuidanceView,
  secondsUntilReroute: number,
): InstructionContent {
  const {t, wording} = context;
  return match(instruction)
    .returnType<InstructionContent>()
    .with({kind: 'walk'}, walk => describeWalk(context, walk))
    .with({kind: 'turn'}, turn => describeTurn(context, turn))
    .with({kind: 'hazard'}, hazard => describeHazard(context, hazard))
    .with({kind: 'off_route'}, offRoute =>
      describeOffRoute(context, offRoute, secondsUntilReroute),
    )
    .with({kind: 'rejoin'}, pointer => ({
      tone: 'turn',
      icon: Undo2,
      title: t(`title.rejoin.${wording}`),
      ...describePointer(context, pointer, 'behind', []),
    }))
    .with({kind: 'away_from_start'}, ({distanceM}) => ({
      tone: 'plain',
      icon: Flag,
      title: t(`title.awayFromStart.${wording}`),
      lines: [createDistanceLine(context, distanceM)],
      details: [t('detail.awayFromStart')],
    }))
    .with({kind: 'near_destination'}, pointer => ({
      tone: 'success',
      icon: MapPin,
      title: t(`title.nearDestination.${wording}`),
      ...describeDestination(context, pointer, plan),
    }))
    .with({kind: 'arrived'}, pointer => ({
      tone: 'success',
      icon: CircleCheck,
      title: t(`title.arrived.${wording}`),
      ...describeDestination(context, pointer, plan),
    }))
    .with({kind: 'location_uncertain'}, () => ({
      tone: 'alert',
      icon: LocateOff,
      title: t(`title.locationUncertain.${wording}`),
      lines: [createWordLine(t('line.uncertain'))],
      details: [t('detail.warningsOnHold')],
    }))
    .with({kind: 'paused'}, () => ({
      tone: 'plain',
      icon: Pause,
      title: t(`title.paused.${wording}`),
      lines: [createWordLine(t('line.paused'))],
      details: [t('detail.warningsOnHold')],
    }))
    .exhaustive();
}
