import path from 'node:path';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  signUpsPerHour: number;
  farmMegabytes: number;
  proxies: number;
}

const DESCRIPTIONS = {
  PORT: ['8080', 'the port to listen on'],
  HOST: ['127.0.0.1', 'the address to listen on; 0.0.0.0 opens it beyond this machine'],
  DATA_DIR: ['./data', 'the folder for the sync databases'],
  SIGNUPS_PER_HOUR: ['60', 'new sync accounts that one address may create in an hour'],
  FARM_MEGABYTES: ['200', 'the most that one farm may store'],
  TRUSTED_PROXIES: ['0', 'how many reverse proxies stand in front and set X-Forwarded-For'],
};

export const SETTINGS_HELP = Object.entries(DESCRIPTIONS)
  .map(([name, [fallback, about]]) => `  ${name.padEnd(18)}${about} (default ${fallback})`)
  .join('\n');

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const text = (name: keyof typeof DESCRIPTIONS): string => environment[name]?.trim() || DESCRIPTIONS[name][0];
  const whole = (name: keyof typeof DESCRIPTIONS, largest: number): number => {
    if (/^\d+$/.test(text(name)) && Number(text(name)) <= largest) return Number(text(name));
    throw new Error(`${name} must be a whole number from 0 to ${largest}, not "${text(name)}".`);
  };
  return {
    host: text('HOST'),
    port: whole('PORT', 65535),
    dataDir: path.resolve(text('DATA_DIR')),
    signUpsPerHour: whole('SIGNUPS_PER_HOUR', 1_000_000),
    farmMegabytes: whole('FARM_MEGABYTES', 1_000_000),
    proxies: whole('TRUSTED_PROXIES', 10),
  };
}
