/** Tokyo. Firestore and the functions both run here. */
export const REGION = 'asia-northeast1';
