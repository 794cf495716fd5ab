export { ImportMarksScreen as default } from '@/screens/import-marks/ImportMarksScreen';
