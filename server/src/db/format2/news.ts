import type {Transaction} from '../database';

export async function upgradeNews(_tx: Transaction): Promise<void> {}
