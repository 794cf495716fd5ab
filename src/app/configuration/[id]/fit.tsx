export { FitScreen as default } from '@/screens/fit/FitScreen';
