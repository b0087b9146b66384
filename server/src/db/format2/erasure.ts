import type {Transaction} from '../database';

export async function upgradeErasure(_tx: Transaction): Promise<void> {}
