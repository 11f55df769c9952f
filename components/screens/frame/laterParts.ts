// Run now, so that the first Undo does not wait for it.
import '@/components/ToastView';

export { SeasonCharts } from '../dashboard/SeasonCharts';
export { CatchUpScreen } from '../catchUp/CatchUpScreen';
export { EntryScreen } from '../entry/EntryScreen';
export { LogScreen } from '../entry/LogScreen';
export { CategoryScreen, LocationScreen } from '../herd/EditorScreens';
export { CategoriesScreen } from '../herd/CategoriesScreen';
export { LocationsScreen } from '../herd/LocationsScreen';
export { PaywallScreen } from '../reports/PaywallScreen';
export { ReportsScreen } from '../reports/ReportsScreen';
export { FarmScreen } from '../settings/FarmScreen';
export { SettingsScreen } from '../settings/SettingsScreen';
export { TimelineScreen } from '../timeline/TimelineScreen';
export { Chores } from './Chores';
export { NotFoundScreen } from './NotFoundScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { AbsenceScreen, ExemptionScreen } from '../exemption/ExemptionScreen';
export { DayScreen } from '../day/DayScreen';
export { RescueGroup } from './RescueGroup';
export { applyUpdate, offerProtection } from '@/src/actions/browser';
