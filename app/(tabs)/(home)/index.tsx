export { DashboardScreen as default } from '@/components/screens/dashboard/DashboardScreen';
