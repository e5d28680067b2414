// Components that the first render of Live does not need. They share one module because Metro
// moves code that two lazy modules have in common back into the initial bundle.
export { BackgroundTasks } from '../_components/BackgroundTasks';
export { MilestonesScreen } from '../home/milestones';
export { PaydayScreen } from '../home/payday';
export { SettingsScreen } from '../home/settings';
export { OnboardingLayout } from '../onboarding/_layout';
export { PurchasingPowerScreen } from '../purchasing-power';
export { SalaryScreen } from '../salary';
export { ScheduleScreen } from '../schedule';
export { DatabaseScreen } from '../database';
export { EntryScreen } from '../entry';
export { DatabasesScreen } from '../home/databases';
export { ProjectsScreen } from '../home/projects';
export { ProjectScreen } from '../project';
export { PropertiesScreen } from '../properties';
export { GlobalOverlays } from '../_components/GlobalOverlays';
export { BackupScreen } from '../backup';
export { ReportScreen } from '../report';
export { StatisticsScreen } from '../statistics';
export { UpgradeScreen } from '../upgrade';
export { AboutScreen } from '../about';
export { HelpScreen } from '../help';
