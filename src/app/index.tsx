export { ConfigurationsScreen as default } from '@/screens/configurations/ConfigurationsScreen';
