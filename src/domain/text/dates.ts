import dayjs from 'dayjs';

/** In the device's time zone. Year-first order is unambiguous in both of the app's languages. */
export function formatDate(timestamp: number): string {
  return dayjs(timestamp).format('YYYY/MM/DD');
}

export function formatDateTime(timestamp: number): string {
  return dayjs(timestamp).format('YYYY/MM/DD HH:mm');
}

export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('HH:mm:ss');
}

export function formatDateTimeWithSeconds(timestamp: number): string {
  return dayjs(timestamp).format('YYYY/MM/DD HH:mm:ss');
}
