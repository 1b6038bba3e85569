/** The directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'contexts', 'shared', 'data', 'constants'],
  components: ['hooks', 'contexts', 'shared', 'data', 'constants', 'assets'],
  'components/ui': ['constants', 'assets'],
  hooks: ['contexts', 'services', 'shared', 'data', 'constants'],
  contexts: ['hooks', 'services', 'config', 'shared', 'data', 'constants'],
  services: ['config', 'shared', 'data'],
  config: ['shared'],
  shared: ['data'],
  data: [],
  constants: [],
  functions: ['shared', 'data'],
};

const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  name: `imports-of-${directory}`,
  comment: `${directory}/ may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
  from: { path: `^${directory}/`, pathNot: TEST_FILE },
  to: {
    path: `^(${[...Object.keys(ALLOWED_IMPORTS), 'assets', 'scripts'].join('|')})/`,
    pathNot: `^(${[directory, ...allowedDirectories].join('|')})/`,
  },
}));

const projectRules = [
  {
    name: 'no-dev-code-in-release',
    from: { pathNot: ['^(dev|test)/', '^playwright\\.config', TEST_FILE] },
    to: { path: '^(dev|test)/' },
  },
  {
    name: 'firebase-and-storage-only-in-services',
    from: { path: '^(app|components|hooks|contexts|constants)/' },
    to: {
      path: 'node_modules/(@?firebase|@react-native-async-storage|expo-secure-store)',
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'no-framework-in-shared',
    from: { path: '^(shared|data)/', pathNot: TEST_FILE },
    to: { path: 'node_modules/@?(react|expo|firebase)' },
  },
  {
    name: 'no-node-modules-on-phones',
    from: {
      path: '^(app|components|hooks|contexts|services|config|constants|shared|data)/',
      pathNot: TEST_FILE,
    },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'no-runtime-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [...layerRules, ...projectRules].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|dev/dist|functions/lib|ios|android|\\.cache)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
