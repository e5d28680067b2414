// All that the first figure does not need. It is one module because the bundler would move
// whatever separate ones share back into the code that loads first.
export { SettingsScreen } from '../home/settings';
export { OnboardingLayout } from '../onboarding/_layout';
export { SalaryScreen } from '../salary';
