import type {Transaction} from '../database';

export async function upgradeLedgers(_tx: Transaction): Promise<void> {}
