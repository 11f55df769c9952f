/** `sync-code` is the account's. `left-accounts` lists those whose copy stayed on a server when this device left. */
export type VaultKey = 'sync-code' | 'left-accounts';

/** Where sync codes are kept. A write is on disk when it resolves. */
export interface Vault {
  read(key?: VaultKey): Promise<string | null>;
  write(text: string, key?: VaultKey): Promise<void>;
  clear(key?: VaultKey): Promise<void>;
}

export interface Account {
  server: string;
  code: string;
}

export const leftAccounts = async (vault: Vault): Promise<Account[]> =>
  JSON.parse((await vault.read('left-accounts')) ?? '[]') as Account[];

export async function noteLeft(vault: Vault, account: Account, left: boolean): Promise<void> {
  const before = await leftAccounts(vault);
  const others = before.filter(({ server, code }) => server !== account.server || code !== account.code);
  if (left || others.length < before.length)
    await vault.write(JSON.stringify(left ? [...others, account] : others), 'left-accounts');
}
