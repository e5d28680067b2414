import about from './about.json';
import backup from './backup.json';
import common from './common.json';
import csv from './csv.json';
import databases from './databases.json';
import editor from './editor.json';
import help from './help.json';
import live from './live.json';
import milestones from './milestones.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import payday from './payday.json';
import premium from './premium.json';
import problems from './problems.json';
import projects from './projects.json';
import purchases from './purchases.json';
import reminders from './reminders.json';
import report from './report.json';
import salary from './salary.json';
import schedule from './schedule.json';
import settings from './settings.json';
import statistics from './statistics.json';
import storage from './storage.json';
import tabs from './tabs.json';
import templates from './templates.json';
import widgets from './widgets.json';

export default {
  about,
  backup,
  common,
  csv,
  databases,
  editor,
  help,
  live,
  milestones,
  onboarding,
  pay,
  payday,
  premium,
  problems,
  projects,
  purchases,
  reminders,
  report,
  salary,
  schedule,
  settings,
  statistics,
  storage,
  tabs,
  templates,
  widgets,
};
