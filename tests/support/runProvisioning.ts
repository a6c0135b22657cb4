import '../../dev/backend/emulatorEnvironment';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../../dev/backend/addresses';

/** Runs the provider's script against the emulator. */
export async function runProvisioning(
  adminEmail: string,
  { organizationName = 'Aoki Survey Office', adminName = 'Aoki' } = {},
): Promise<{ org_id: string; member_id: string }> {
  const options = {
    project: PROJECT_ID,
    organization: organizationName,
    'admin-name': adminName,
    'admin-email': adminEmail,
  };
  const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'provision', '--', ...optionArguments]);
  return JSON.parse(stdout);
}
