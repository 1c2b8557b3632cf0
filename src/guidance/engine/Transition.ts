import type {VibrationPattern} from '@/services/feedback';

import type {GuidanceEffect} from './GuidanceEvent';
import type {GuidanceMessage} from './GuidanceMessage';
import type {GuidanceState} from './GuidanceState';

export interface Transition {
  state: GuidanceState;
  effects: GuidanceEffect[];
}

/** Sees the state and effects that earlier rules produced for the same event. */
export type Rule = (transition: Transition) => Transition;

export function applyRules(transition: Transition, rules: Rule[]): Transition {
  return rules.reduce((current, rule) => rule(current), transition);
}

export function applyChanges(
  {state, effects}: Transition,
  changes: Partial<GuidanceState>,
  ...addedEffects: GuidanceEffect[]
): Transition {
  return {
    state: {...state, ...changes},
    effects: [...effects, ...addedEffects],
  };
}

export function createSpeech(message: GuidanceMessage): GuidanceEffect {
  return {type: 'speak', message};
}

export function createVibration(pattern: VibrationPattern): GuidanceEffect {
  return {type: 'vibrate', pattern};
}

export function hasMessage(
  {effects}: Transition,
  types: GuidanceMessage['type'][],
): boolean {
  return effects.some(
    effect => effect.type === 'speak' && types.includes(effect.message.type),
  );
}
