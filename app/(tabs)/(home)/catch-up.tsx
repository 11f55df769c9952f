import { later } from '@/components/screens/frame/later';

export default later('CatchUpScreen', 'afterPaint');
