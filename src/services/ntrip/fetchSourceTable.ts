import { AppError } from '@/domain/AppError';
import { concatBytes } from '@/domain/bytes';
import type { CasterAccount, NtripVersion } from '@/domain/ntrip/ntripRequest';
import { SOURCE_TABLE_TERMINATOR } from '@/domain/ntrip/sourceTable';
import { decodeText } from '@/domain/text/encoding';
import { isPossibleVersionMismatch, type NtripDependencies, openCasterRequest } from './casterRequest';

const MAX_TABLE_LENGTH = 2_000_000;
const TAIL_LENGTH = 32;

function requestSourceTable(
  dependencies: NtripDependencies,
  account: CasterAccount,
  version: NtripVersion,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const parts: Uint8Array[] = [];
    let tableLength = 0;
    let tail = '';
    const request = openCasterRequest(dependencies, {
      account,
      mountpoint: '',
      version,
      // Casters label the table inconsistently, so only its terminator identifies it.
      onContent: () => undefined,
      onBody(bytes) {
        request.restartInactivityTimer();
        parts.push(bytes);
        tableLength += bytes.length;
        if (tableLength > MAX_TABLE_LENGTH) throw new AppError('receiver:invalidResponse');
        tail = tail.slice(-TAIL_LENGTH) + String.fromCharCode(...bytes.subarray(-TAIL_LENGTH));
        if (!tail.includes(SOURCE_TABLE_TERMINATOR)) return;
        request.close();
        resolve(decodeText(concatBytes(parts)));
      },
      onError: reject,
    });
  });
}

/** Asks with NTRIP 2, and again with NTRIP 1 if the caster does not understand that. */
export function fetchSourceTable(dependencies: NtripDependencies, account: CasterAccount): Promise<string> {
  return requestSourceTable(dependencies, account, 2).catch((error: AppError) => {
    if (!isPossibleVersionMismatch(error)) throw error;
    return requestSourceTable(dependencies, account, 1);
  });
}
