import { airDensityKgPerM3 } from './air';

// ISO 2533, by geopotential altitude.
test.each([
  [-500, 18.25, 1.2849],
  [0, 15, 1.225],
  [1000, 8.5, 1.1116],
  [2000, 2, 1.0065],
  [3000, -4.5, 0.9091],
  [4000, -11, 0.8191],
  [5000, -17.5, 0.7361],
])('the standard atmosphere at %d m and %d °C is %d kg/m³', (altitudeM, temperatureC, density) => {
  expect(Math.abs(airDensityKgPerM3(altitudeM, temperatureC) - density)).toBeLessThan(0.0001);
});

test('dry air at sea level and 0 °C is 1.2922 kg/m³', () => {
  expect(airDensityKgPerM3(0, 0)).toBeCloseTo(1.2922, 3);
});
