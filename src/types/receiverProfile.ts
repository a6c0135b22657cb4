import { z } from 'zod';

/** A DNS name or an IP address. These patterns also keep line breaks out of the NTRIP request. */
export const hostSchema = z
  .string()
  .trim()
  .max(253)
  .regex(/^[\w.-]+$/);
export const portSchema = z.int().min(1).max(65_535);
export const mountpointSchema = z
  .string()
  .trim()
  .max(100)
  .regex(/^[!-~]+$/);

const receiverDeviceSchema = z.object({
  transport_id: z.string(),
  /** The transport's address: a MAC address, an iOS peripheral UUID or `host:port`. */
  device_id: z.string(),
  name: z.string(),
});
export type ReceiverDevice = z.infer<typeof receiverDeviceSchema>;

/** `internal` is a receiver that gets corrections through its own modem or radio. */
export const CORRECTION_MODES = ['ntrip', 'clas', 'internal'] as const;
export type CorrectionMode = (typeof CORRECTION_MODES)[number];

export const COORDINATE_EPOCHS = ['reference', 'current'] as const;

/** Stays on the device. The NTRIP fields are kept in the other modes; the password is in the SecretStore. */
export const receiverProfileSchema = receiverDeviceSchema.extend({
  mode: z.enum(CORRECTION_MODES),
  /** Of the base station's coordinates. Not used for CLAS, which is always current-epoch. */
  coordinate_epoch: z.enum(COORDINATE_EPOCHS),
  ntrip_host: z.string(),
  port: portSchema,
  mountpoint: z.string(),
  user: z.string(),
});
export type ReceiverProfile = z.infer<typeof receiverProfileSchema>;
