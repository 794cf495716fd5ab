import bundledFlags from './flags.json';

export interface FlagSource {
  getInt(key: 'free_config_limit'): number;
  getStringList(key: 'premium_features'): string[];
}

/** The bundled values are there at launch, with no network. Changing one means a new release. */
export function flagsFrom(values = bundledFlags): FlagSource {
  return { getInt: (key) => values[key], getStringList: (key) => values[key] };
}
