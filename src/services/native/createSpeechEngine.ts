import {Platform} from 'react-native';
import Tts, {type TtsEvent} from 'react-native-tts';

import type {Language} from '@gilnoon/domain';

import type {SpeechEngine, UtteranceOutcome} from '../feedback';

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

export function createSpeechEngine(): SpeechEngine {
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

  return {
    async prepare(language) {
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
    },

    speak(text, rate) {
      return new Promise(resolve => {
        const utterance: Utterance = {id: null, resolve};
        activeUtterance = utterance;
        // Native calls run in order. Issuing both at once keeps a later `stop` behind `speak`.
        Promise.all([
          Tts.setDefaultRate(toPlatformRate(rate), true),
          Tts.speak(text),
        ]).then(
          ([, utteranceId]) => {
            utterance.id = utteranceId;
          },
          () => resolve('refused'),
        );
      });
    },

    stop() {
      activeUtterance?.resolve('stopped');
      // Android rejects while the engine is not initialized, when nothing is playing.
      Tts.stop(false).catch(() => {});
    },
  };
}
