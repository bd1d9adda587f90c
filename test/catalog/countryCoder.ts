// The package is ESM-only. Node's own require loads it; the one that Jest provides cannot.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);

export const { featuresContaining, iso1A2Codes } = requireWithNode('@rapideditor/country-coder');
