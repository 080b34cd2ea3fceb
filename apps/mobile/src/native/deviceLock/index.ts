import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Asks for the face, finger or passcode. A browser, or a phone with no lock, passes. */
export async function passDeviceLock(promptMessage: string): Promise<boolean> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  return (await authenticateAsync({ promptMessage })).success;
}
