import '../../../dev/backend/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { getScopePath } from '@/domain/records/scopes';
import { createFirestoreBackend } from '@/services/sync/firestoreBackend';
import type { Role } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { Fields } from '@/types/sync';
import { connectTestClient, type TestClient } from '../../../dev/backend/connectTestClient';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { seedOrganization } from '../../../dev/backend/seedOrganization';
import { commitChangeset } from '../../../functions/src/changesets/commitChangeset';
import { buildDirectory, MEMBER_KEYS, MEMBER_ROLES, type MemberKey } from './fixtures';
import type { TestServer } from './TestServer';

/** A new organization on the emulators, reached through the client SDK, the rules and the trigger. */
export class EmulatorServer implements TestServer {
  readonly orgId = `org-${randomUUID().slice(0, 8)}`;
  private readonly clients: TestClient[] = [];

  static async create() {
    const server = new EmulatorServer();
    const roles = Object.fromEntries(MEMBER_KEYS.map((key) => [server.getMemberId(key), MEMBER_ROLES[key]]));
    await seedOrganization({
      id: server.orgId,
      name: 'Office',
      members: Object.keys(roles).map((id) => ({ id, display_name: id, email: `${id}@example.com` })),
      sites: [
        { id: 'site', name: 'Site', plane_zone: 9, sections: [{ id: 'section', name: 'Section', roles }] },
      ],
    });
    return server;
  }

  getMemberId(member: MemberKey) {
    return `${this.orgId}-${member}`;
  }

  async connectClient(member: MemberKey) {
    const client = await connectTestClient(this.getMemberId(member));
    this.clients.push(client);
    return client;
  }

  async connectBackend(member: MemberKey) {
    return createFirestoreBackend(await this.connectClient(member), {
      id: this.getMemberId(member),
      org_id: this.orgId,
    });
  }

  async listDocuments<Document = Fields>(scope: RecordScope, collectionName: string) {
    const { docs } = await firestore.collection(`${getScopePath(this.orgId, scope)}/${collectionName}`).get();
    return docs.map((snapshot) => snapshot.data() as Document);
  }

  async setRole(member: MemberKey, role: Role | undefined) {
    const { id, sites } = buildDirectory(this.orgId, member, role).roles;
    await firestore.doc(`member_roles/${id}`).update({ sites });
  }

  runTrigger(scope: RecordScope, changesetId: string) {
    return commitChangeset(`${getScopePath(this.orgId, scope)}/changesets/${changesetId}`);
  }

  async close() {
    await Promise.all(this.clients.map((client) => client.close()));
  }
}
