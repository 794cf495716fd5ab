// International Standard Atmosphere (ISO 2533), dry air, valid below 11 km.
const SEA_LEVEL_PRESSURE_PA = 101_325;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const LAPSE_RATE_K_PER_M = 0.0065;
const PRESSURE_EXPONENT = 5.25588;
const GAS_CONSTANT_J_PER_KG_K = 287.053;
const ZERO_CELSIUS_K = 273.15;

/** Standard pressure at the altitude, with the real temperature. */
export function airDensityKgPerM3(altitudeM: number, temperatureC: number): number {
  const cooling = 1 - (LAPSE_RATE_K_PER_M * altitudeM) / SEA_LEVEL_TEMPERATURE_K;
  const pressurePa = SEA_LEVEL_PRESSURE_PA * cooling ** PRESSURE_EXPONENT;
  return pressurePa / (GAS_CONSTANT_J_PER_KG_K * (temperatureC + ZERO_CELSIUS_K));
}
