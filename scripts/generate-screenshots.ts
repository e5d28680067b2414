// Writes docs/screenshots.png from the production web build of the dev entry.
import { launchDevBuild } from './dev-build-browser';

const SCREENS: { path: string; colorScheme: 'light' | 'dark'; testIds?: string[] }[] = [
  { path: '/live', colorScheme: 'light' },
  { path: '/payday', colorScheme: 'dark' },
  { path: '/milestones', colorScheme: 'light' },
  { path: '/databases', colorScheme: 'dark', testIds: ['database-row'] },
  { path: '/databases', colorScheme: 'light', testIds: ['database-row', 'entry-row'] },
];
const HIDE_DEV_TOOLS = '[data-testid="dev-panel"], [data-testid="ad-slot"] { display: none }';
const ANIMATION_DURATION_MS = 1000;

async function generateScreenshots(): Promise<void> {
  const devBuild = await launchDevBuild();
  const images: string[] = [];
  for (const { path, colorScheme, testIds = [] } of SCREENS) {
    const page = await devBuild.createPage({ colorScheme });
    await page.goto(`${path}?sample=typical`);
    await page.getByRole('heading').first().waitFor();
    for (const testId of testIds) await page.getByTestId(testId).first().click();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const png = await page.screenshot({ style: HIDE_DEV_TOOLS, animations: 'disabled' });
    images.push(
      `<img src="data:image/png;base64,${png.toString('base64')}" style="border-radius: 28px; border: 1px solid #8886">`,
    );
  }

  const page = await devBuild.createPage({ viewport: { width: 2100, height: 900 } });
  await page.setContent(`<main style="display: inline-flex; gap: 16px">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
  await devBuild.closeAll();
}

void generateScreenshots();
