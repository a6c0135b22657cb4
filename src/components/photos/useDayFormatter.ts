import { useTranslation } from 'react-i18next';
import { formatDate } from '@/domain/text/dates';

/** Returns a function that formats a date with its weekday. */
export function useDayFormatter(): (timestamp: number) => string {
  const weekdays = useTranslation('photos').t('weekdays').split(' ');
  return (timestamp) => `${formatDate(timestamp)} (${weekdays[new Date(timestamp).getDay()]})`;
}
