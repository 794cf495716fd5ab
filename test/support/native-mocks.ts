/** What Jest cannot load. MMKV then falls back on its own in-memory twin. */
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));

// Skia needs a GPU or WebAssembly; the browser tests check that the chart is really drawn.
jest.mock('@/screens/chart/LoadedPlot', () => ({ LoadedPlot: () => null }));
