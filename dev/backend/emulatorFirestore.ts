import './emulatorEnvironment';

export { firestore } from '../../functions/src/shared/firestore';
