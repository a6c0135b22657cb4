import type { ReportContext } from '@/domain/reports/reportPage';

export const REPORT_CONTEXT: ReportContext = {
  organizationName: 'Office',
  siteName: 'Site',
  authorName: 'Endo',
  zone: 9,
  geoidModel: 'JPGEO2024',
  isLocalFrame: false,
  createdAt: 0,
};
