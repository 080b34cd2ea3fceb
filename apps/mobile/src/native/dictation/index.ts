import {
  ExpoSpeechRecognitionModule as recognizer,
  useSpeechRecognitionEvent,
} from 'expo-speech-recognition';
import { useEffect, useRef, useState } from 'react';

export type DictationFault = 'denied' | 'failed';

interface Dictation {
  isAvailable: boolean;
  isListening: boolean;
  /** `onHeard` gets everything said so far, each time that it changes. */
  start: (language: string, onHeard: (transcript: string) => void) => Promise<void>;
  stop: () => void;
}

/** Recognisers want a region, and "en-EN" or "cs-CS" do not exist. */
const REGIONS: Record<string, string> = { en: 'US', cs: 'CZ' };

export function useDictation(onFault: (fault: DictationFault) => void): Dictation {
  const [isAvailable] = useState(() => recognizer.isRecognitionAvailable());
  const [isListening, setListening] = useState(false);
  const listener = useRef<((transcript: string) => void) | null>(null);

  useSpeechRecognitionEvent('result', ({ results: [best] }) => {
    if (best) listener.current?.(best.transcript);
  });
  useSpeechRecognitionEvent('end', () => setListening(false));
  useSpeechRecognitionEvent('error', ({ error }) => {
    setListening(false);
    if (error !== 'aborted') onFault(error === 'not-allowed' ? 'denied' : 'failed');
  });
  useEffect(() => (isAvailable ? () => recognizer.abort() : undefined), [isAvailable]);

  return {
    isAvailable,
    isListening,
    async start(language, onHeard) {
      const { granted } = await recognizer.requestPermissionsAsync();
      if (!granted) return onFault('denied');
      listener.current = onHeard;
      setListening(true);
      const lang = `${language}-${REGIONS[language] ?? language.toUpperCase()}`;
      recognizer.start({ lang, interimResults: true });
    },
    stop: () => recognizer.stop(),
  };
}
