import common from './common.json';
import live from './live.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import problems from './problems.json';
import salary from './salary.json';
import settings from './settings.json';
import storage from './storage.json';
import tabs from './tabs.json';

export default {
  common,
  live,
  onboarding,
  pay,
  problems,
  salary,
  settings,
  storage,
  tabs,
};
