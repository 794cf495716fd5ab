export { default as LoadedPlot } from './Plot';
