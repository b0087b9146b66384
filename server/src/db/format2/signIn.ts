import type {Transaction} from '../database';

export async function upgradeSignIn(_tx: Transaction): Promise<void> {}
