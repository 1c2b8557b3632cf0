const INITIALIZATION_MS = 200;
const EVENT_LATENCY_MS = 20;
export const UTTERANCE_MS = 1500;

const IOS_EVENTS = ['tts-start', 'tts-finish', 'tts-progress', 'tts-cancel'];

/** The `TextToSpeech` native module of react-native-tts, as patched. */
export function createSpeechDouble({os, emit, canPlayAudio}) {
  const speech = {
    hasEngine: true,
    languages: ['ko-KR', 'en-US'],
    voices: [],
    isInCall: false,
    /** Utterances that the engine accepted. */
    started: [],
    /** The texts that played to their end. */
    finishedTexts: [],
    settings: {},
    /** Ends the playing utterance with `eventName`. */
    abort: eventName => endUtterance(eventName),
  };
  let isInitialized = os === 'ios';
  let utteranceCount = 0;
  let playing = null;

  function endUtterance(eventName) {
    if (playing) {
      const {utteranceId, timer} = playing;
      clearTimeout(timer);
      playing = null;
      setTimeout(() => emit(eventName, {utteranceId}), EVENT_LATENCY_MS);
    }
  }

  function requireEngine(method) {
    return async (...args) => {
      if (!isInitialized || !speech.hasEngine) {
        throw new Error('TTS is not ready');
      }
      return method(...args);
    };
  }

  function createSetter(name) {
    return requireEngine(value => void (speech.settings[name] = value));
  }

  const nativeModule = {
    addListener(eventName) {
      if (os === 'ios' && !IOS_EVENTS.includes(eventName)) {
        throw new Error(`${eventName} is not a supported event type`);
      }
    },
    removeListeners() {},
    async getInitStatus() {
      await new Promise(resolve => setTimeout(resolve, INITIALIZATION_MS));
      isInitialized = true;
      return requireEngine(() => 'success')();
    },
    setDucking: createSetter('isDucking'),
    setIgnoreSilentSwitch: createSetter('silentSwitch'),
    setDefaultVoice: createSetter('voiceId'),
    voices: requireEngine(() => speech.voices),
    setDefaultLanguage: requireEngine(language => {
      if (!speech.languages.includes(language)) {
        throw new Error('Language not found');
      }
      speech.settings.language = language;
    }),
    setDefaultRate: requireEngine((rate, skipTransform) => {
      if (os === 'ios' && !(rate > 0 && rate < 1)) {
        throw new Error('Wrong rate value');
      }
      const transformedRate = rate < 0.5 ? rate * 2 : rate * 4 - 1;
      speech.settings.rate =
        os === 'android' && !skipTransform ? transformedRate : rate;
    }),
    speak: requireEngine(text => {
      if (!canPlayAudio() || (os === 'android' && speech.isInCall)) {
        throw new Error('The app cannot play audio now');
      }
      if (playing) {
        throw new Error('The double does not model the native queue.');
      }
      utteranceCount += 1;
      const utteranceId = os === 'ios' ? utteranceCount : `${utteranceCount}`;
      const timer = setTimeout(() => {
        speech.finishedTexts.push(text);
        endUtterance('tts-finish');
      }, UTTERANCE_MS);
      playing = {utteranceId, timer};
      speech.started.push({text, ...speech.settings});
      return utteranceId;
    }),
    stop: requireEngine(() => endUtterance('tts-cancel')),
  };

  return Object.assign(speech, {nativeModule});
}
