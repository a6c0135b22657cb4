import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/domain/restoration/plan';
import { buildPlanSketch } from '@/domain/sketch/sketches';
import { PlanSketch } from '../sketch/PlanSketch';
import { Card, EmptyState, Text } from '../ui';

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('restoration');
  return (
    <Card title={t('plan.sketch')}>
      {plan.points.length === 0 ? (
        <EmptyState icon="polyline" title={t('plan.emptySketch')} message={t('plan.emptySketchMessage')} />
      ) : (
        <PlanSketch sketch={buildPlanSketch(plan)} label={t('plan.sketch')} />
      )}
      {plan.rings.length > 0 && (
        <Text variant="secondary" color="mutedText">
          {t('plan.sketchHint')}
        </Text>
      )}
    </Card>
  );
}
