export { CutsScreen as default } from '@/screens/cuts/CutsScreen';
