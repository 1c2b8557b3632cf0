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
import type {Instruction, Pointer} from '@/guidance/Instruction';
import {isTurnAhead} from '@/guidance/engine/turns';
import {getBend, getHazardKind} from '@/speech/phrases/stepNames';
import type {Step} from '@gilnoon/domain';

import type {
  DescriptionContext,
  InstructionBody,
  InstructionContent,
} from './InstructionContent';
import {describeDestination} from './describeDestination';
import {describeHazard} from './describeHazard';
import {
  createDirectionLine,
  createDistanceLine,
  createWordLine,
} from './instructionLines';

type InstructionOf<Kind> = Extract<Instruction, {kind: Kind}>;

const TURNS = {
  left: {icon: CornerUpLeft, side: 'left'},
  right: {icon: CornerUpRight, side: 'right'},
  slight_left: {icon: ArrowUpLeft, side: 'left'},
  slight_right: {icon: ArrowUpRight, side: 'right'},
  uturn: {icon: Undo2, side: 'behind'},
} as const;

function describePointer(
  context: DescriptionContext,
  {hour, distanceM}: Pointer,
  textWithoutHour: string,
  details: string[],
): InstructionBody {
  return {
    lines: [
      createDirectionLine(context, hour, textWithoutHour),
      createDistanceLine(context, distanceM),
    ],
    details: [
      hour === null ? context.t('detail.headingUnavailable') : '',
      ...details,
    ],
    dialHour: hour,
  };
}

function describeNextStep({i18n, t}: DescriptionContext, step: Step): string {
  // The last link, to the door, is unmapped: its maneuver is not a turn to make.
  if (step.pathKind === 'approach' && step.index > 0) {
    return t('next.arrive');
  }
  const kind = getHazardKind(step);
  const bend = getBend(step);
  return kind === 'side_street' && bend !== null
    ? t('next.acrossSideStreet', {bend: i18n.t(`speech:bend.${bend}`)})
    : t(`next.${kind ?? step.maneuver}`);
}

function describeLeg(
  context: DescriptionContext,
  pointer: Pointer,
  details: string[],
): InstructionContent {
  const {t, wording} = context;
  return {
    tone: 'plain',
    icon: Footprints,
    title: t(`title.walk.${pointer.hour === null ? 'short' : wording}`),
    // Not "Ahead": without a heading, the walker can be facing the road.
    ...describePointer(context, pointer, t('line.alongRoute'), details),
  };
}

function describeTurn(
  context: DescriptionContext,
  turn: InstructionOf<'turn'>,
): InstructionContent {
  const {t, wording, formatDistance} = context;
  const {maneuver, hour, distanceM} = turn;
  // As in speech: "Turn right" would make a walker who has already turned turn twice.
  if (
    maneuver === 'straight' ||
    maneuver === 'arrive' ||
    !isTurnAhead(turn, hour)
  ) {
    return describeLeg(context, turn, []);
  }
  const {icon, side} = TURNS[maneuver];
  return {
    tone: 'turn',
    icon,
    title: t(`title.${maneuver}.${wording}`),
    lines: [
      createDirectionLine(context, hour, t(`side.${side}`)),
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
      ? describePointer(context, wayBack, t('side.behind'), [status])
      : {lines: [createWordLine(t('line.rerouting'))], details: [status]}),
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
    .with({kind: 'walk'}, walk =>
      describeLeg(context, walk, [describeNextStep(context, walk.nextStep)]),
    )
    .with({kind: 'turn'}, turn => describeTurn(context, turn))
    .with({kind: 'hazard'}, hazard => describeHazard(context, hazard))
    .with({kind: 'off_route'}, offRoute =>
      describeOffRoute(context, offRoute, secondsUntilReroute),
    )
    .with({kind: 'rejoin'}, pointer => ({
      tone: 'turn',
      icon: Undo2,
      title: t(`title.rejoin.${wording}`),
      ...describePointer(context, pointer, t('side.behind'), []),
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
