import { openURL } from 'expo-linking';

interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** Opens the mail composer, prefilled. False when the device has no mail app. */
export function composeMail({ to, subject, body }: Mail): Promise<boolean> {
  const address = to.split('@').map(encodeURIComponent).join('@');
  const fields = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  return openURL(`mailto:${address}?${fields}`).catch(() => false);
}
