import common from './common.json';
import databases from './databases.json';
import editor from './editor.json';
import live from './live.json';
import milestones from './milestones.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import payday from './payday.json';
import problems from './problems.json';
import projects from './projects.json';
import purchases from './purchases.json';
import reminders from './reminders.json';
import salary from './salary.json';
import schedule from './schedule.json';
import settings from './settings.json';
import storage from './storage.json';
import tabs from './tabs.json';
import templates from './templates.json';

export default {
  common,
  databases,
  editor,
  live,
  milestones,
  onboarding,
  pay,
  payday,
  problems,
  projects,
  purchases,
  reminders,
  salary,
  schedule,
  settings,
  storage,
  tabs,
  templates,
};
