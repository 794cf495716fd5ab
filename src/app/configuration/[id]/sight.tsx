export { SightScreen as default } from '@/screens/sight/SightScreen';
