import { z } from 'zod';
import { DEFAULT_CASTER_PORT } from '@/domain/ntrip/ntripRequest';
import {
  COORDINATE_EPOCHS,
  CORRECTION_MODES,
  hostSchema,
  mountpointSchema,
  portSchema,
} from '@/types/receiverProfile';
import { createNumberInputSchema } from '../forms/inputSchemas';

/** Providers publish their address as `http://host:port/mountpoint`, and users paste all of it as the host. */
const ADDRESS = /^(?:(?:http|ntrip|tcp):\/\/)?([^:/]+)(?::(\d+))?(?:\/([^/]*))?$/i;

/** A Japanese input method types full-width characters, 。 for a period and ー for a hyphen. */
function normalizeAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(/[ー−‐]/g, '-')
    .trim();
}

function splitAddress(text: string): { host: string; port?: string; mountpoint?: string } {
  const [, host = text, port, mountpoint] = ADDRESS.exec(normalizeAscii(text)) ?? [];
  return { host, port, mountpoint };
}

const portInputSchema = createNumberInputSchema(portSchema);
const coordinateEpochSchema = z.enum(COORDINATE_EPOCHS);

export const socketAddressInputSchema = z
  .object({ host: z.string(), port: z.string() })
  .transform((input) => {
    const { host, port = input.port } = splitAddress(input.host);
    return { host, port };
  })
  .pipe(z.object({ host: hostSchema, port: portInputSchema }));

const profileFieldsSchema = z.object({
  mode: z.enum(CORRECTION_MODES),
  coordinate_epoch: coordinateEpochSchema.optional(),
  ntrip_host: z.string(),
  port: z.string(),
  mountpoint: z.string(),
  user: z.string(),
  password: z.string(),
});
export type ProfileInput = z.infer<typeof profileFieldsSchema>;

export function normalizeProfileInput(input: ProfileInput): ProfileInput {
  const { host, port = input.port, mountpoint } = splitAddress(input.ntrip_host);
  return {
    ...input,
    ntrip_host: host,
    port,
    mountpoint: mountpoint || normalizeAscii(input.mountpoint).replace(/^\//, ''),
    user: normalizeAscii(input.user),
  };
}

const unusedPortSchema = portInputSchema.catch(DEFAULT_CASTER_PORT);

/** The epoch has no default, because a wrong one moves every point by up to 2.6 m. */
export const profileInputSchema = profileFieldsSchema.transform<unknown>(normalizeProfileInput).pipe(
  z.discriminatedUnion('mode', [
    profileFieldsSchema.extend({
      mode: z.literal('ntrip'),
      coordinate_epoch: coordinateEpochSchema,
      ntrip_host: hostSchema,
      port: portInputSchema,
      mountpoint: mountpointSchema,
    }),
    profileFieldsSchema.extend({
      mode: z.literal('clas'),
      coordinate_epoch: coordinateEpochSchema.default('current'),
      port: unusedPortSchema,
    }),
    profileFieldsSchema.extend({
      mode: z.literal('internal'),
      coordinate_epoch: coordinateEpochSchema,
      port: unusedPortSchema,
    }),
  ]),
);
export type ProfileOutput = z.infer<typeof profileInputSchema>;
