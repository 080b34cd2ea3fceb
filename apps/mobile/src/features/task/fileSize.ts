const KILOBYTE = 1024;

/** A size in the unit that keeps it under four digits. */
export function fileSizeOf(bytes: number): {
  size: number;
  unit: 'bytes' | 'kilobytes' | 'megabytes';
} {
  if (bytes < 1000) return { size: bytes, unit: 'bytes' };
  const kilobytes = Math.round(bytes / KILOBYTE);
  if (kilobytes < 1000) return { size: kilobytes, unit: 'kilobytes' };
  return { size: bytes / KILOBYTE ** 2, unit: 'megabytes' };
}
