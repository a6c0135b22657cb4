import type { ReactElement } from 'react';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { InverseSummary } from '../cogo/InverseSummary';
import { useModuleEntries } from '../modules/AppModule';
import { Column, Row, Section } from '../ui';
import { DeletePointsButton } from './DeletePointsButton';

/** What can be done with several selected points. Two points also show their distance and bearing. */
export function PointSelectionActions({ points }: { points: SurveyPoint[] }): ReactElement {
  const actions = useModuleEntries('pointSelectionActions');
  return (
    <Column>
      {points.length === 2 && (
        <Section title={`${points[0].name} → ${points[1].name}`}>
          <InverseSummary from={points[0]} to={points[1]} />
        </Section>
      )}
      <Row canWrap>
        {actions.map((Action, index) => (
          <Action key={index} points={points} />
        ))}
        <DeletePointsButton points={points} />
      </Row>
    </Column>
  );
}
