// A stand-in for expo-speech-recognition, written from its types.
import { EventEmitter } from 'node:events';

import { useEffect } from 'react';

/** A test emits the recogniser's events here. */
export const speech = new EventEmitter();

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: () => true,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(),
  stop: () => void speech.emit('end'),
  abort: () => undefined,
};

export function useSpeechRecognitionEvent(name: string, listener: (event: unknown) => void): void {
  useEffect(() => {
    speech.on(name, listener);
    return () => void speech.off(name, listener);
  });
}
