import type { ErrorParameters } from '../AppError';
import type { Diagnostic } from './drawing';

/** Collects one Diagnostic per code, with the number of occurrences as its `count` parameter. */
export class DiagnosticCounter {
  private readonly parametersByCode = new Map<Diagnostic['code'], ErrorParameters & { count: number }>();

  /** Keeps the `parameters` of the first occurrence. */
  add(code: Diagnostic['code'], parameters?: ErrorParameters): void {
    const existing = this.parametersByCode.get(code);
    if (existing) existing.count += 1;
    else this.parametersByCode.set(code, { ...parameters, count: 1 });
  }

  toDiagnostics(): Diagnostic[] {
    return Array.from(this.parametersByCode, ([code, parameters]) => ({ code, parameters }));
  }
}
