import {Platform} from 'react-native';
import Tts, {type TtsEvent} from 'react-native-tts';

import type {Language} from '@gilnoon/domain';

import type {
  SpeechAvailability,
  SpeechEngine,
  UtteranceOutcome,
} from '../feedback';

const VOICE_LOCALES: Record<Language, string> = {ko: 'ko-KR', en: 'en-US'};

/** AVSpeechUtterance rates that approximate 0.5, 1 and 2 times the normal speed. */
const IOS_RATES = {half: 0.35, normal: 0.5, double: 0.62};

interface Utterance {
  /** Null until the native `speak` call has resolved. */
  id: string | number | null;
  resolve(outcome: UtteranceOutcome): void;
}

function toPlatformRate(rate: number): number {
  if (Platform.OS === 'android') {
    return rate;
  }
  const {half, normal, double} = IOS_RATES;
  const slope = rate < 1 ? (normal - half) / 0.5 : double - normal;
  return normal + (rate - 1) * slope;
}

/** Only Android lists voices that need the network; iOS keeps the user's system voice. */
async function selectVoice(locale: string): Promise<void> {
  await Tts.setDefaultLanguage(locale);
  if (Platform.OS !== 'android') {
    return;
  }
  const [offlineVoice] = (await Tts.voices())
    .filter(voice => voice.language === locale)
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .sort((first, second) => second.quality - first.quality);
  if (offlineVoice) {
    await Tts.setDefaultVoice(offlineVoice.id);
  }
}

async function prepareEngine(language: Language): Promise<SpeechAvailability> {
  try {
    await Tts.getInitStatus();
    await Tts.setDucking(true);
    await Tts.setIgnoreSilentSwitch('ignore');
  } catch {
    return 'no_engine';
  }
  try {
    await selectVoice(VOICE_LOCALES[language]);
  } catch {
    return 'no_voice';
  }
  return 'available';
}

export function createSpeechEngine(): SpeechEngine {
  let preparation: Promise<SpeechAvailability> | null = null;
  let activeUtterance: Utterance | null = null;

  function settleOnEvent(eventName: string, outcome: UtteranceOutcome): void {
    Tts.addListener(eventName, ({utteranceId}: TtsEvent) => {
      if (activeUtterance?.id === utteranceId) {
        activeUtterance.resolve(outcome);
      }
    });
  }

  settleOnEvent('tts-finish', 'finished');
  settleOnEvent('tts-cancel', 'stopped');
  // Subscribing to an event that iOS does not declare is an error there.
  if (Platform.OS === 'android') {
    settleOnEvent('tts-error', 'refused');
  }

  async function startUtterance(
    utterance: Utterance,
    text: string,
    rate: number,
  ): Promise<void> {
    // Android rejects every call until its engine has initialized.
    await preparation;
    if (activeUtterance !== utterance) {
      return;
    }
    // Native calls run in order. Issuing both at once keeps a later `stop` behind `speak`.
    const [, utteranceId] = await Promise.all([
      Tts.setDefaultRate(toPlatformRate(rate), true),
      Tts.speak(text),
    ]);
    utterance.id = utteranceId;
  }

  return {
    prepare(language) {
      preparation = prepareEngine(language);
      return preparation;
    },

    speak(text, rate) {
      return new Promise(resolve => {
        activeUtterance = {id: null, resolve};
        startUtterance(activeUtterance, text, rate).catch(() =>
          resolve('refused'),
        );
      });
    },

    stop() {
      activeUtterance?.resolve('stopped');
      activeUtterance = null;
      // Android rejects while the engine is not initialized, when nothing is playing.
      Tts.stop(false).catch(() => {});
    },
  };
}
