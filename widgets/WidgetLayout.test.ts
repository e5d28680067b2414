import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

import { PALETTES } from '@/constants/theme';
import { refreshLocale, useLocale } from '@/context/locale-store';
import { createTestLedger, parseInstant, WORKDAY } from '@/test/support/scenarios';

import { buildTimeline } from './timeline';

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';

let runtime;
let entry;

/** Compiles the layout as Metro does for iOS, which replaces the function with its source string. */
function compileLayout() {
  const { code } = transformFileSync('widgets/WidgetLayout.tsx', {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
  });
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => ({}) });
  return exports.WidgetLayout;
}

function flattenNodes(node) {
  return node?.props ? [node, ...[node.props.children].flat().flatMap(flattenNodes)] : [];
}

const renderNodes = (props, colorScheme = 'light') =>
  flattenNodes(runtime.__expoWidgetRender(props, { timestamp: 1, colorScheme }));
const listProps = (nodes, name) => nodes.flatMap(({ props }) => props[name] ?? []);

beforeAll(async () => {
  execFileSync('node', [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`, process.cwd()], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  runtime = vm.createContext({});
  vm.runInContext(
    readFileSync(`${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`, 'utf8'),
    runtime,
  );
  vm.runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()})`, runtime);

  await refreshLocale();
  [entry] = buildTimeline(
    {
      ledger: createTestLedger(),
      milestones: {},
      isMasked: false,
      format: useLocale.getState().format,
    },
    parseInstant(WORKDAY),
  );
}, 300_000);

it('renders the earnings in the small widget', () => {
  expect(listProps(renderNodes({ panels: entry.small }), 'text')).toEqual([
    'EARNED TODAY',
    '$28.74',
    'Working\nAs of 10:00',
  ]);
});

it('links the whole small widget to Live', () => {
  expect(renderNodes({ panels: entry.small })[0].props.modifiers).toContainEqual({
    $type: 'widgetURL',
    url: 'paytide://live',
  });
});

it('links the halves of the medium widget to Payday and Milestones', () => {
  expect(listProps(renderNodes({ panels: entry.medium }), 'destination')).toEqual([
    'paytide://payday',
    'paytide://milestones',
  ]);
});

it('renders a set-up message without props', () => {
  expect(listProps(renderNodes({}), 'text')).toContain('Open the app to finish setup.');
});

it('sets the container background that iOS 17 requires', () => {
  expect(renderNodes({})[0].props.modifiers).toContainEqual(
    expect.objectContaining({ $type: 'containerBackground', container: 'widget' }),
  );
});

it('uses only views that the Swift renderer supports', () => {
  const renderer = readFileSync(`${PACKAGE_DIRECTORY}/ios/Widgets/DynamicView.swift`, 'utf8');
  expect(
    renderNodes({ panels: entry.medium }).filter(
      ({ type }) => !renderer.includes(`case "${type}"`),
    ),
  ).toEqual([]);
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('uses the %s theme colours on both platforms', (scheme, valuesDirectory) => {
  const listColors = (text) => new Set(text.match(/#[\da-f]{6}/g));
  const iosColors = listColors(JSON.stringify(renderNodes({ panels: entry.small }, scheme)));
  expect([...iosColors]).toEqual(
    expect.arrayContaining([PALETTES[scheme].link, PALETTES[scheme].muted]),
  );
  expect(
    listColors(
      readFileSync(
        `modules/paytide-widgets/android/src/main/res/${valuesDirectory}/colors.xml`,
        'utf8',
      ),
    ),
  ).toEqual(iosColors);
});
