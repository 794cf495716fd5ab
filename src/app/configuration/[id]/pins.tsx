export { PinsScreen as default } from '@/screens/pins/PinsScreen';
