import { useMemo, useState } from 'react';
import { AppError } from '@/domain/AppError';
import { captureAppError } from '@/domain/captureAppError';
import { getPointFitStatus, type LotSurvey } from '@/domain/parcel/lot';
import { buildSubdivisionChanges, type NamedSubdivision, nameSubdivision } from '@/domain/parcel/lotChanges';
import { assertUnusedLotNumbers, suggestPieceNumbers } from '@/domain/parcel/lotNumbers';
import { subdivideRing, type SubdivisionRule } from '@/domain/parcel/subdivision';
import { getWorstStatus } from '@/domain/restoration/findings';
import { parseQuantity } from '@/domain/text/numbers';
import type { StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { useSectionRecords } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useRestorationIndex } from '../restoration/useRestorationIndex';

/** Numbers are the text as typed. */
interface SubdivisionInput {
  method: SubdivisionRule['method'];
  sideIndex: number;
  area: string;
  offset: string;
  start?: SurveyPoint;
  end?: SurveyPoint;
  /** By piece index; overrides the suggested lot number. */
  lotNumbers: Record<number, string>;
}

const INITIAL_INPUT: SubdivisionInput = {
  method: 'area',
  sideIndex: 0,
  area: '',
  offset: '',
  lotNumbers: {},
};

/** Undefined while the input is incomplete. */
function parseRule(input: SubdivisionInput, landCategory: string | undefined): SubdivisionRule | undefined {
  const { method, sideIndex, start, end } = input;
  if (method === 'two_points') return start && end && { method, start, end };
  if (input[method].trim() === '') return undefined;
  const value = parseQuantity(input[method], method === 'area' ? 'm²' : 'm');
  if (value === undefined) throw new AppError('parcel:invalidNumber', { value: input[method] });
  return method === 'area'
    ? { method, sideIndex, targetArea: value, landCategory }
    : { method, sideIndex, offset: value };
}

export interface SubdivisionEditor {
  input: SubdivisionInput;
  updateInput: (patch: Partial<SubdivisionInput>) => void;
  subdivision?: NamedSubdivision;
  /** Why the input does not divide the lot. */
  error?: AppError;
  /** One per piece. */
  lotNumbers: string[];
  /** Resolves to the new corners. */
  saveSubdivision: (subdivision: NamedSubdivision) => Promise<StakeDesign[]>;
}

export function useSubdivision(survey: LotSurvey): SubdivisionEditor {
  const { usedNames } = useRestorationIndex();
  const features = useSectionRecords('features');
  const saveChanges = useSaveChanges();
  const [input, setInput] = useState(INITIAL_INPUT);
  const { lot } = survey.feature;
  const { value: subdivision, error } = useMemo(
    () =>
      captureAppError(() => {
        const rule = parseRule(input, lot.land_category);
        return rule && nameSubdivision(subdivideRing(survey.corners, rule), survey.corners, usedNames);
      }),
    [input, lot.land_category, survey.corners, usedNames],
  );
  const existingNumbers = features.flatMap((feature) => feature.lot?.lot_number ?? []);
  const suggestedNumbers = subdivision
    ? suggestPieceNumbers(lot.lot_number, existingNumbers, subdivision.pieces.length)
    : [];
  const lotNumbers = suggestedNumbers.map((suggestion, index) => input.lotNumbers[index] ?? suggestion);

  async function saveSubdivision(result: NamedSubdivision): Promise<StakeDesign[]> {
    if (features.some((feature) => feature.lot?.parent_id === survey.feature.id))
      throw new AppError('parcel:alreadySubdivided');
    assertUnusedLotNumbers(lotNumbers, lot.lot_number, existingNumbers);
    const linePoints = input.method === 'two_points' ? [input.start, input.end] : [];
    const fitStatus = getWorstStatus([
      survey.fitStatus,
      ...linePoints.map((point) => point && getPointFitStatus(point)),
    ]);
    const { changes, designs } = buildSubdivisionChanges(
      { ...survey, fitStatus },
      result,
      lotNumbers,
      Date.now(),
    );
    await saveChanges(changes);
    return designs;
  }

  return {
    input,
    updateInput: (patch) => setInput({ ...input, ...patch }),
    subdivision,
    error,
    lotNumbers,
    saveSubdivision,
  };
}
