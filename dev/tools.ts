export { PanelSheet } from './panel/PanelSheet';
export { loadSample } from './samples';
export { loadScenario } from './scenario';
export { downloadLocalBackup, uploadLocalBackup } from './stand-ins/backup-transfer';
