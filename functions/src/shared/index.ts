export { defineCallable } from './defineCallable';
export { firestore } from './firestore';
export { requireMemberRoles } from './requireMemberRoles';
