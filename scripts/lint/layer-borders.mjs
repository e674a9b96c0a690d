// Data flows one way. App: screen, hook, service, server. Server: route, service, repository.
import { TESTS } from './tests.mjs';

/**
 * Types may cross any border, since they leave no dependency at run time.
 * @param {string} regex
 * @param {string} message
 */
function ban(regex, message) {
  return { regex, message, allowTypeImports: true };
}

/**
 * A later border replaces an earlier one for the files that both match.
 * @param {string[]} files
 * @param {ReturnType<typeof ban>[]} patterns
 */
function border(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

const IN_APP = ban(
  '^node:|@item-sharing/api|/servers/',
  'The app reaches the server by HTTP and socket only.',
);
const IN_SHARED = ban(
  '@item-sharing/(mobile|web)|\\.\\./(mobile|web)/',
  'apps/shared depends on no app.',
);
const IN_VIEWS = ban(
  '(^|/)services(/|$)|^socket\\.io-client$',
  'Screens and components get their data from hooks.',
);
const IN_APP_SERVICES = ban(
  '^react$|/(components|contexts|hooks)(/|$)',
  'Services know nothing of React.',
);

const IN_SERVER = ban(
  '^react|/apps/|@item-sharing/(?!shared/(rules|schemas)$)',
  'The server takes only rules and schemas from apps/.',
);
const NO_SQL = ban(
  '^(kysely|better-sqlite3|pg)$',
  'SQL lives in repositories and migrations.',
);

export const layerBorders = [
  border(['apps/mobile/**/*.{ts,tsx}'], [IN_APP]),
  border(['apps/mobile/src/{screens,components}/**/*.tsx'], [IN_APP, IN_VIEWS]),
  border(['apps/shared/**/*.{ts,tsx}'], [IN_APP, IN_SHARED]),
  border(['apps/shared/components/**/*.tsx'], [IN_APP, IN_SHARED, IN_VIEWS]),
  border(
    ['apps/shared/services/**/*.ts'],
    [IN_APP, IN_SHARED, IN_APP_SERVICES],
  ),
  border(
    ['apps/shared/rules/**/*.ts'],
    [ban('^(?!\\./)', 'Rules import only other rules.')],
  ),
  border(
    ['apps/shared/schemas/**/*.ts'],
    [
      ban(
        '^(?!\\./|\\.\\./rules|@sinclair/typebox)',
        'Schemas import only TypeBox and rules.',
      ),
    ],
  ),

  border(['servers/api/src/**/*.ts'], [IN_SERVER]),
  border(
    ['servers/api/src/{routes,socket}/**/*.ts'],
    [
      IN_SERVER,
      NO_SQL,
      ban('/db(/|$)', 'Routes and socket handlers call services.'),
    ],
  ),
  border(
    ['servers/api/src/services/**/*.ts'],
    [
      IN_SERVER,
      NO_SQL,
      ban('^fastify$|/routes(/|$)', 'Services know nothing of HTTP.'),
    ],
  ),
  border(
    ['servers/api/src/db/**/*.ts'],
    [
      IN_SERVER,
      ban(
        '^fastify$|/(routes|services|socket)(/|$)',
        'The database layer calls nothing above it.',
      ),
    ],
  ),
];
