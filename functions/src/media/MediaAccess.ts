import { HttpsError } from 'firebase-functions/https';
import { assertFileSize } from '@/domain/media/fileLimits';
import { buildStoragePath, type MediaAddress, parseStoragePath } from '@/domain/media/storagePath';
import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import { getScopePath } from '@/domain/records/scopes';
import type { MemberRoles, Role } from '@/types/directory';
import type { SignedUpload } from '@/types/media';
import type { ObjectStore } from './ObjectStore';

/** What one member may do in the object store. */
export class MediaAccess {
  constructor(
    private readonly roles: MemberRoles,
    private readonly objects: ObjectStore,
    private readonly hasDocument: (documentPath: string) => Promise<boolean>,
  ) {}

  /**
   * A member writes only below their own id, and nobody overwrites. The record is not consulted: its file can
   * arrive before it, or after it has been transferred to another owner.
   */
  async signUpload(path: string, sizeBytes: number): Promise<SignedUpload | null> {
    const address = this.requireRole(path, 'editor');
    if (address.uploaderId !== this.roles.id) this.refuseAccess(`is not the uploader of ${path}`);
    assertFileSize(address.kind, sizeBytes);
    const key = buildStoragePath(address);
    return (await this.objects.hasObject(key)) ? null : this.objects.signUpload(key, sizeBytes);
  }

  async signDownload(path: string): Promise<{ url: string }> {
    return { url: await this.objects.signDownload(buildStoragePath(this.requireRole(path, 'viewer'))) };
  }

  /**
   * Nobody removes a file while its record exists. A tombstone proves that the record's last
   * owner deleted it; a file that never had a record belongs to its uploader.
   */
  async removeFile(path: string): Promise<void> {
    const address = this.requireRole(path, 'editor');
    const { orgId, scope, kind, recordId, uploaderId } = address;
    const scopePath = getScopePath(orgId, scope);
    if (await this.hasDocument(`${scopePath}/${kind}/${recordId}`)) {
      this.refuseAccess(`cannot remove ${path} while its record exists`);
    }
    if (
      uploaderId !== this.roles.id &&
      !(await this.hasDocument(`${scopePath}/tombstones/${kind}_${recordId}`))
    ) {
      this.refuseAccess(`is not the uploader of ${path}`);
    }
    await this.objects.removeObject(buildStoragePath(address));
  }

  private requireRole(path: string, minimumRole: Role): MediaAddress {
    const address = parseStoragePath(path);
    if (!address) throw new HttpsError('invalid-argument', `path ${path} is not a storage path`);
    const role = address.orgId === this.roles.org_id ? getScopeRole(this.roles, address.scope) : undefined;
    if (!hasMinimumRole(role, minimumRole)) this.refuseAccess(`lacks the role ${minimumRole} for ${path}`);
    return address;
  }

  private refuseAccess(reason: string): never {
    throw new HttpsError('permission-denied', `Member ${this.roles.id} ${reason}`);
  }
}
