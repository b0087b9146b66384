import type {Transaction} from '../database';

export async function upgradePayments(_tx: Transaction): Promise<void> {}
