import { AwsClient } from 'aws4fetch';
import { z } from 'zod';
import { getContentType } from '@/domain/media/storagePath';
import type { SignedUpload } from '@/types/media';
import { secureUrlSchema } from '../shared/settings';

/** Checked when a request starts, so a slow transfer can last longer. */
const URL_LIFETIME_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 20_000;

export const objectStoreSettingsSchema = z.object({
  /** In path style or virtual-hosted style. */
  MEDIA_BUCKET_URL: secureUrlSchema,
  MEDIA_REGION: z.string().min(1),
  MEDIA_ACCESS_KEY_ID: z.string().min(1),
  MEDIA_SECRET_ACCESS_KEY: z.string().min(1),
});

/** A private bucket of any S3-compatible service. Each key must be a result of `buildStoragePath`. */
export class ObjectStore {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;

  constructor(settings: z.infer<typeof objectStoreSettingsSchema>) {
    this.bucketUrl = settings.MEDIA_BUCKET_URL.replace(/\/$/, '');
    this.client = new AwsClient({
      service: 's3',
      region: settings.MEDIA_REGION,
      accessKeyId: settings.MEDIA_ACCESS_KEY_ID,
      secretAccessKey: settings.MEDIA_SECRET_ACCESS_KEY,
      retries: 2,
    });
  }

  async signUpload(key: string, sizeBytes: number): Promise<SignedUpload> {
    const headers = { 'Content-Type': getContentType(key), 'If-None-Match': '*' };
    return {
      url: await this.signUrl('PUT', key, { ...headers, 'Content-Length': String(sizeBytes) }),
      headers,
    };
  }

  signDownload(key: string): Promise<string> {
    return this.signUrl('GET', key, {});
  }

  async hasObject(key: string): Promise<boolean> {
    return (await this.sendRequest('HEAD', `/${key}`)) !== undefined;
  }

  async removeObject(key: string): Promise<void> {
    await this.sendRequest('DELETE', `/${key}`);
  }

  async removePrefix(prefix: string): Promise<void> {
    for (;;) {
      const xml = await this.sendRequest(
        'GET',
        `?list-type=2&max-keys=100&prefix=${encodeURIComponent(prefix)}`,
      );
      // The app's keys contain no character that XML escapes.
      const keys = xml?.match(/(?<=<Key>)[\w./-]+(?=<\/Key>)/g);
      if (!keys) return;
      await Promise.all(keys.map((key) => this.removeObject(key)));
    }
  }

  private async signUrl(method: string, key: string, headers: Record<string, string>): Promise<string> {
    const url = `${this.bucketUrl}/${key}?X-Amz-Expires=${URL_LIFETIME_SECONDS}`;
    // Without `allHeaders` the signature omits the length and the type.
    return (await this.client.sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } })).url;
  }

  /** Resolves to the response's body, or to undefined for status 404. */
  private async sendRequest(method: string, urlSuffix: string): Promise<string | undefined> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await this.client.fetch(this.bucketUrl + urlSuffix, { method, signal });
    const body = await response.text();
    if (response.status === 404) return undefined;
    if (!response.ok) throw new Error(`${method} ${urlSuffix} returned status ${response.status}`);
    return body;
  }
}
