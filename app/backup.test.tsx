import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { runBackup, shareBackupFile } from '@/context/backup-actions';
import { backupStatusStore } from '@/context/backup-status-store';
import { refreshLocale } from '@/context/locale-store';
import { createProfile } from '@/context/profile-store';
import { disk } from '@/test/support/android-storage';
import { figure, install, launchApp, openApp, pass, press, relaunch } from '@/test/support/app';
import { createBackupStore } from '@/test/support/backup-store';
import { seedBooks } from '@/test/support/databases';
import { launchAtPath, openPath } from '@/test/support/navigation';
import { PLAIN } from '@/test/support/scenarios';

let backupStore;

/** Leaves a backup of another installation in `backupStore`. */
async function seedForeignBackup() {
  await install();
  await seedBooks();
  await runBackup(backupStore);
}

async function restoreFromStore() {
  await press(/^Restore a backup/);
  await press('Automatic backup');
  await press('Replace and restore');
}

beforeEach(() => {
  backupStore = createBackupStore();
});

it('backs up once after a burst of changes', async () => {
  await openPath('settings', { services: { backupStore } });
  await press('Haptics', 'switch');
  await press('Haptics', 'switch');
  await pass(60_000);
  expect(backupStore.upload).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Last backup: Mar 10, 2027, 10:00')).toBeOnTheScreen();
});

it('does not back up on launch when nothing changed', async () => {
  await openApp({ services: { backupStore } });
  await pass(20_000);
  await relaunch({ backupStore });
  await pass(20_000);
  expect(backupStore.upload).toHaveBeenCalledTimes(1);
});

it.each([
  ['offline', /offline/],
  ['unreachable', /cannot be reached/],
  ['refused', /refused access/],
])('shows the status "%s" in Settings', async (status, message) => {
  backupStore.status.mockResolvedValue(status);
  await openPath('settings', { services: { backupStore } });
  await pass(20_000);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('retries a failed upload on the next launch', async () => {
  backupStore.upload.mockRejectedValueOnce(new Error('Connection reset'));
  await openApp({ services: { backupStore } });
  await pass(20_000);
  expect(backupStore.json).toBeNull();
  await relaunch({ backupStore });
  await pass(5000);
  expect(backupStore.json).toContain('"amountMinor":6000000');
});

it('does not automatically overwrite the backup of another installation', async () => {
  await seedForeignBackup();
  await openApp({ services: { backupStore } });
  await pass(20_000);
  expect(backupStore.json).toContain('Dune');
});

it('overwrites the backup of another installation after confirmation', async () => {
  await seedForeignBackup();
  await openPath('backup', { services: { backupStore } });
  await press('Back up now');
  await press('Replace backup');
  expect(backupStore.json).not.toContain('Dune');
});

it('does not overwrite its own backup after an erase', async () => {
  await seedForeignBackup();
  await launchAtPath('backup', { backupStore });
  await press('Erase all data');
  await press('Erase everything');
  await act(async () => createProfile(PLAIN));
  await pass(20_000);
  expect(backupStore.json).toContain('Dune');
});

it('resumes automatic backups after a restore', async () => {
  await seedForeignBackup();
  await openApp({ scenario: null, services: { backupStore } });
  await restoreFromStore();
  await pass(20_000);
  expect(backupStore.upload).toHaveBeenCalledTimes(1);
});

it('restores from the unreadable-data screen', async () => {
  await seedForeignBackup();
  disk.values.set(disk.keyOf('profile'), '{"v":1,"da');
  await launchApp({ backupStore });
  await restoreFromStore();
  expect(figure('live-hourly')).toBe('$28.74');
});

it('does not replace an intact backup when a local document is damaged', async () => {
  await seedForeignBackup();
  disk.values.set(disk.keyOf('0'), 'corrupted');
  expect(await runBackup(backupStore)).toBe('unreadable');
  expect(backupStore.json).toContain('Dune');
});

it('says so when the build has no automatic backup', async () => {
  await openPath('backup');
  expect(screen.getByText(/has no automatic backup/)).toBeOnTheScreen();
});

it('shares a dated archive without recording it as a backup', async () => {
  await install();
  await refreshLocale();
  await shareBackupFile();
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Paytide backup 2027-03-10.zip', {
    mimeType: 'application/zip',
  });
  expect(backupStatusStore.getState().data.lastBackupAt).toBeUndefined();
});
