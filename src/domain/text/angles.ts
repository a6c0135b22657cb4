const SECONDS_PER_TURN = 360 * 3600;

/** Formats degrees as 12°03′45″, rounded to the second. */
export function formatDms(degrees: number): string {
  const totalSeconds = Math.round(Math.abs(degrees) * 3600) % SECONDS_PER_TURN;
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  const sign = degrees < 0 && totalSeconds > 0 ? '-' : '';
  return `${sign}${Math.floor(totalSeconds / 3600)}°${minutes}′${seconds}″`;
}
