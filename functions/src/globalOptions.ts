import { setGlobalOptions } from 'firebase-functions/options';
import { REGION } from '@/types/region';

setGlobalOptions({ region: REGION, memory: '512MiB', maxInstances: 20 });
