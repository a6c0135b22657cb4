import { firestore } from '../backend/emulatorFirestore';
import { seedOrganization } from '../backend/seedOrganization';
import { seedRecords } from '../backend/seedRecords';
import { buildBoundaryDemo } from './boundaryDemo';
import { seedDemoMessages } from './chatDemo';
import { buildConstructionDemo } from './constructionDemo';
import { DEMO_MEMBERS, DEMO_ORGANIZATION, DEMO_SITES, type DemoSave } from './demoSites';
import { seedDemoDroneFiles } from './droneDemo';
import { buildParcelMapDemo } from './parcelMapDemo';
import { seedDemoPhotoFiles } from './photoDemo';
import { buildProgressDemo } from './progressDemo';

/** Does nothing when the demo organization exists. */
export async function seedDemo(): Promise<void> {
  if ((await firestore.doc(`orgs/${DEMO_ORGANIZATION.id}`).get()).exists) return;
  const { manager, editor, viewer } = DEMO_MEMBERS;
  const roles = { [manager.id]: 'manager', [editor.id]: 'editor', [viewer.id]: 'viewer' } as const;
  await seedOrganization({
    ...DEMO_ORGANIZATION,
    members: Object.values(DEMO_MEMBERS),
    sites: Object.values(DEMO_SITES).map(({ id, name, plane_zone, sections }) => ({
      id,
      name,
      plane_zone,
      sections: sections.map((section) => ({ ...section, roles })),
    })),
  });
  const saves: DemoSave[] = [
    ...buildBoundaryDemo(),
    ...buildParcelMapDemo(),
    ...buildConstructionDemo(),
    ...buildProgressDemo(),
    ...(await seedDemoDroneFiles()),
  ];
  saves.push(...(await seedDemoPhotoFiles(saves)));
  for (const { memberId, changes } of saves) await seedRecords(DEMO_ORGANIZATION.id, memberId, changes);
  await seedDemoMessages();
}
