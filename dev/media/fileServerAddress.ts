import { BACKEND_HOST } from '../backend/addresses';

export const FILE_SERVER_PORT = 8026;
export const FILE_SERVER_URL = `http://${BACKEND_HOST}:${FILE_SERVER_PORT}`;
