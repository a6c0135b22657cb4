import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@/domain/AppError';
import { BYTES_PER_MEGABYTE } from '@/domain/bytes';
import type { Diagnostic } from '@/domain/cad/drawing';
import { captureAppError } from '@/domain/captureAppError';
import { swapAxes } from '@/domain/restoration/findings';
import {
  buildPlanRings,
  buildTableOrderOutlines,
  formatPlanPoints,
  type OutlineDraft,
  parsePlanPoints,
  type Plan,
} from '@/domain/restoration/plan';
import { type PlanInput, readPlanFile, toPlanInput } from '@/domain/restoration/planInput';
import { useNotifications } from '../useNotifications';
import { useServices } from '../useServices';

const MAX_FILE_MEGABYTES = 1;

export interface PlanEditor {
  text: string;
  /** Has no points while the table is empty or invalid, and no rings while an outline is invalid. */
  plan: Plan;
  outlines: OutlineDraft[];
  diagnostics: Diagnostic[];
  tableError?: AppError;
  outlineError?: AppError;
  isDirty: boolean;
  setText: (text: string) => void;
  setOutlines: (outlines: OutlineDraft[]) => void;
  swapTableAxes: () => void;
  /** Replaces the table by a file that the user picks, and resolves to that file's name. */
  importFile: () => Promise<string | undefined>;
}

export function usePlanEditor(initialPlan: Plan | undefined): PlanEditor {
  const { t } = useTranslation('restoration');
  const { files } = useServices();
  const { requestConfirmation } = useNotifications();
  const [initialInput] = useState<PlanInput>(() => (initialPlan ? toPlanInput(initialPlan) : { text: '' }));
  const [input, setInput] = useState(initialInput);
  const outlineName = initialPlan?.rings.at(0)?.name ?? t('plan.defaultOutlineName');

  const parsed = useMemo(() => {
    const table = captureAppError(() => parsePlanPoints(input.text));
    const { points = [], diagnostics = [] } = table.value ?? {};
    const outlines = input.customOutlines ?? buildTableOrderOutlines(points, outlineName);
    const rings = captureAppError(() => (table.error ? [] : buildPlanRings(points, outlines)));
    return {
      plan: { points, rings: rings.value ?? [] },
      outlines,
      diagnostics,
      tableError: table.error,
      outlineError: rings.error,
    };
  }, [input, outlineName]);

  async function importFile(): Promise<string | undefined> {
    const [file] = await files.pickFiles();
    if (!file) return undefined;
    if (file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE)
      throw new AppError('restoration:planFileTooLarge', { limit: MAX_FILE_MEGABYTES });
    const fileInput = readPlanFile(await file.readBytes());
    const isConfirmed =
      input.text.trim() === '' ||
      (await requestConfirmation({ title: t('plan.replaceTitle'), confirmLabel: t('plan.replace') }));
    if (!isConfirmed) return undefined;
    setInput(fileInput);
    return file.name;
  }

  const setText = (text: string): void => setInput({ ...input, text });
  return {
    ...parsed,
    text: input.text,
    isDirty: input !== initialInput,
    setText,
    setOutlines: (customOutlines) => setInput({ ...input, customOutlines }),
    swapTableAxes: () => setText(formatPlanPoints(parsed.plan.points.map(swapAxes))),
    importFile,
  };
}
