import { parseArgs } from 'node:util';
import { z } from 'zod';
import { emailSchema } from '@/types/directory';
import { nameSchema } from '@/types/primitives';

const USAGE =
  'Usage: npm run provision -- --project ID --organization NAME --admin-name NAME --admin-email ADDRESS';

const optionsSchema = z.object({
  project: z.string().min(1),
  organization: nameSchema,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const optionTypes = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }] as const);
  const options = optionsSchema.safeParse({
    ...parseArgs({ options: Object.fromEntries(optionTypes) }).values,
  });
  if (!options.success) throw new Error(`${z.prettifyError(options.error)}\n${USAGE}`);
  return options.data;
}

async function main(): Promise<void> {
  const options = parseOptions();
  // firebase-admin reads this when the module below is imported.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: options.project });
  const { provisionOrganization } = await import('../functions/src/directory/provisionOrganization');
  const ids = await provisionOrganization({
    organizationName: options.organization,
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  });
  console.log(JSON.stringify(ids));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
