import { INBOX_URL } from './addresses';
import { EMULATOR_LOG_PATH } from './emulatorProcess';
import { startBackend } from './startBackend';

startBackend().then(
  () => console.log(`The backend is ready.\nMail inbox: ${INBOX_URL}\nEmulator log: ${EMULATOR_LOG_PATH}`),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
