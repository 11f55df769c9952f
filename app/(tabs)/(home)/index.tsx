import { DashboardScreen } from '@/components/screens/dashboard/DashboardScreen';
import { whileInView } from '@/components/screens/frame/later';

export default whileInView(DashboardScreen, 'atOnce');
