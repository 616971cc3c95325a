export { TabNavigator as default } from '@/components/features/navigation/TabNavigator';
