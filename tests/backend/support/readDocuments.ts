import { firestore } from '../../../dev/backend/emulatorFirestore';

export async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function readCollection(path: string, orderField = 'id') {
  return (await firestore.collection(path).orderBy(orderField).get()).docs.map((snapshot) => snapshot.data());
}
