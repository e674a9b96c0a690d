import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CATEGORIES, type Category } from '@item-sharing/shared/rules';
import { Type, type Static } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { parse } from 'yaml';
import { OperatorError } from './operator-error';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const PROFILES = ['test', 'production'];
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const Kilograms = Type.Number({ minimum: 0 });
const Factor = Type.Object({ co2Kg: Kilograms, wasteKg: Kilograms });

const Settings = Type.Object({
  server: Type.Object({
    host: Type.String(),
    port: Type.Integer({ minimum: 0, maximum: 65_535 }),
    dataDir: Type.String(),
    webDir: Type.String(),
    trustProxy: Type.String(),
    addressThrottling: Type.Boolean(),
    logLevel: Type.String({ pattern: `^(${LOG_LEVELS.join('|')})$` }),
  }),
  accounts: Type.Object({
    accessTokenSeconds: Type.Integer({ minimum: 1 }),
    refreshTokenDays: Type.Integer({ minimum: 1 }),
    bcryptRounds: Type.Integer({ minimum: 4, maximum: 16 }),
  }),
  impactFactors: Type.Object(
    Object.fromEntries(
      CATEGORIES.map(category => [category, Factor]),
    ) as Record<Category, typeof Factor>,
  ),
});
export type Settings = Static<typeof Settings>;

type Layer = Record<string, Record<string, unknown>>;

/** Reads config/base.yml, then the file that NODE_ENV names, then the environment. */
export function loadSettings(env: NodeJS.ProcessEnv): Settings {
  if (env.DATABASE_URL) {
    throw new OperatorError(
      'DATABASE_URL is set, but this release stores its data in SQLite only. Unset it to use the database in DATA_DIR.',
    );
  }
  const files = ['base', ...PROFILES.filter(name => name === env.NODE_ENV)];
  const settings = merge([...files.map(readLayer), environmentLayer(env)]);

  if (!Value.Check(Settings, settings)) {
    const fault = Value.Errors(Settings, settings).First();
    const name = fault?.path.slice(1).replaceAll('/', '.');
    throw new OperatorError(`The setting ${name} is wrong. ${fault?.message}.`);
  }
  settings.server.dataDir = resolve(ROOT, settings.server.dataDir);
  settings.server.webDir = resolve(ROOT, settings.server.webDir);
  return settings;
}

function readLayer(name: string): Layer {
  return parse(
    readFileSync(resolve(ROOT, 'config', `${name}.yml`), 'utf8'),
  ) as Layer;
}

function environmentLayer(env: NodeJS.ProcessEnv): Layer {
  const read = (
    name: string,
    convert: (text: string) => unknown = String,
  ): unknown => (env[name] ? convert(env[name]) : undefined);
  return {
    server: {
      host: read('HOST'),
      port: read('PORT', Number),
      dataDir: read('DATA_DIR'),
      webDir: read('WEB_DIR'),
      trustProxy: read('TRUST_PROXY'),
      addressThrottling: read('ADDRESS_THROTTLING', isOn),
      logLevel: read('LOG_LEVEL'),
    },
    accounts: { accessTokenSeconds: read('ACCESS_TOKEN_SECONDS', Number) },
  };
}

function isOn(text: string): boolean {
  const position = text.trim().toLowerCase();
  if (position === 'on' || position === 'off') return position === 'on';
  throw new OperatorError(
    `ADDRESS_THROTTLING must be "on" or "off", not "${text}".`,
  );
}

function merge(layers: Layer[]): unknown {
  const merged: Layer = {};
  for (const [section, values] of layers.flatMap(layer =>
    Object.entries(layer),
  )) {
    const given = Object.entries(values).filter(
      ([, value]) => value !== undefined,
    );
    merged[section] = { ...merged[section], ...Object.fromEntries(given) };
  }
  return merged;
}
