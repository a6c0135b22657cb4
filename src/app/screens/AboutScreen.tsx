import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '@/components/brand/BrandMark';
import { LicenseList } from '@/components/settings/LicenseList';
import { Column, Page, Section, Text } from '@/components/ui';

const CREDITS = ['geoid', 'deformation', 'parcels', 'basemap'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('about.title')}>
      <Column align="center">
        <BrandMark />
        <Text color="mutedText">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
      </Column>
      <Section title={t('about.creditsTitle')}>
        {CREDITS.map((credit) => (
          <Text key={credit} variant="secondary">
            {t(`about.credits.${credit}`)}
          </Text>
        ))}
      </Section>
      <Section title={t('about.licensesTitle')}>
        <LicenseList />
      </Section>
    </Page>
  );
}
