import * as pluralRules from 'make-plural/cardinals';

import type { Language } from '@/src/rules/records';

import { de } from './de';
import { en, type Catalogue } from './en';
import { fr } from './fr';
import { it } from './it';
import { rm } from './rm';

export const CATALOGUES: Record<Language, Catalogue> = { de, fr, en, it, rm };

export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  fr: 'Français',
  en: 'English',
  it: 'Italiano',
  rm: 'Rumantsch',
};

type Key = keyof typeof en;
type Placeholders<Text> = Text extends `${string}{${infer Name}}${infer Rest}` ? Name | Placeholders<Rest> : never;
type Needs<K extends Key> = (typeof en)[K] extends { other: infer Text }
  ? 'count' | Placeholders<Text>
  : Placeholders<(typeof en)[K]>;
type Values<K extends Key> = [Needs<K>] extends [never] ? [] : [values: Record<Needs<K>, string | number>];

/** An unknown key or a missing value fails the type check. */
export interface Translate {
  <K extends Key>(key: K, ...values: Values<K>): string;
  language: Language;
}

export function translator(language: Language): Translate {
  const translate = (key: Key, values: Record<string, string | number> = {}): string => {
    const message = CATALOGUES[language][key];
    // Not Intl.PluralRules: Hermes lacks it, and Chromium has no Romansh.
    const text =
      typeof message === 'string'
        ? message
        : pluralRules[language](values.count) === 'one'
          ? message.one
          : message.other;
    return text.replace(/\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  };
  return Object.assign(translate, { language });
}
