// Imports run one way. Each list goes from the lowest layer to the highest, and
// a folder may import only from the layers before its own.
const LAYERS = {
  core: [
    'common',
    'geography users',
    'jobs',
    'rules imports',
    'evidence',
    'proofs',
    'jobListExtras.ts',
    'index.ts',
  ],
  backend: [
    'config.ts ownership.ts remedies.ts sha256.ts',
    'http',
    'db media',
    'stores.ts',
    'geocoding edits',
    'users',
    'auth',
    // These may use each other: jobs and rules need their clients, renaming a
    // client changes its jobs, and rules say whether a job is diligent.
    '(jobs|clients|rules)',
    'health photos mailings company',
    'attempts unusedPhotos',
    'amendments timeline unmatched backup',
    'proofs',
    'jobList evidence export',
    'desk imports addressFiles',
    'app.ts demo',
    'server.ts',
    'cli',
  ],
  mobile: [
    'constants translation global.css lib/services lib/utils',
    'hooks lib/api lib/storage',
    'lib/device.ts',
    'lib/outbox lib/sync',
    'lib/session',
    'lib/auth',
    'lib/runtime.ts lib/thisDevice.ts lib/attempts',
    'contexts lib/jobs',
    'lib/history lib/plan',
    'lib/office',
    'lib/amendments lib/mailings lib/proofs lib/desk lib/imports',
    'lib/timeline',
    'lib/hooks components/ui',
    'components/sync components/history components/table',
    'components/jobs components/attempts',
    'components/office components/timeline components/plan',
    'components/amendments components/mailings components/rules components/unmatched',
    'components/proofs components/proofSettings components/desk',
    'components/imports components/addressFiles components/jobPage components/users components/incoming components/sidebar',
    'app',
    'index.ts',
  ],
};

const TESTS = '\\.test\\.tsx?$|/testing/';
const BUILD_SETTINGS =
  '^mobile/(plugins/|[^/]+\\.(config\\.[jt]s|d\\.ts|json)$)';
const REACT = 'node_modules/(react|react-native[^/]*|expo[^/]*)/';

const forbid = (name, from, to, exempt = []) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: [TESTS, BUILD_SETTINGS, ...exempt] },
  to,
});

function layerRules([root, rows]) {
  const layers = rows.map((row) =>
    row.split(' ').map((name) => `^${root}/${name}(/|$)`)
  );
  const shared = root === 'core' ? [] : ['^core/index\\.ts$'];
  return [
    forbid('folder-has-no-layer', `^${root}/`, {}, layers.flat()),
    ...layers.flatMap((layer, height) =>
      layer.map((folder) =>
        forbid('import-from-a-lower-layer-only', folder, {
          path: '^(core|backend|mobile)/(?!node_modules/)',
          pathNot: [folder, ...shared, ...layers.slice(0, height).flat()],
        })
      )
    ),
  ];
}

module.exports = {
  forbidden: [
    { name: 'no-circle', severity: 'error', from: {}, to: { circular: true } },
    ...Object.entries(LAYERS).flatMap(layerRules),
    forbid('no-test-support', '^(core|backend|mobile)/', { path: TESTS }),
    forbid('no-node', '^(core|mobile)/', { dependencyTypes: ['core'] }),
    forbid(
      'no-react',
      '^(core|backend|mobile/lib/(api|auth|outbox|runtime|session|storage|sync))',
      { path: REACT }
    ),
    forbid('ui-knows-no-domain', '^mobile/components/ui/', {
      path: '^(core|mobile/(lib|contexts))/',
    }),
    forbid('migrations-import-no-app-code', '^backend/db/migrations/', {
      path: '^(core|backend)/(?!db/migrations/)',
    }),
    forbid('routes-call-a-service', '^backend/.*/routes\\.ts$', {
      path: '/queries\\.ts$',
    }),
    forbid('queries-call-no-service', '^backend/.*/queries\\.ts$', {
      path: '/(service|routes)\\.ts$',
    }),
    // An import that is not followed would escape every rule above.
    forbid('resolvable', '.', {
      path: '^(@/|@psf/|\\.)',
      couldNotResolve: true,
    }),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^mobile/(\\.expo|android|ios)/',
    tsConfig: { fileName: 'tsconfig.base.json' },
    tsPreCompilationDeps: true,
  },
};
