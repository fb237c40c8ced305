import { AppRegistry, NativeModules } from 'react-native';

import { androidWidgetUpdater, registerAndroidWidgets } from '../../../../src/platform/native/widgets/android-widgets';
import { iosWidgetUpdater } from '../../../../src/platform/native/widgets/ios-widgets';
import { storedValues } from '../support/async-storage-mock';
import { describePlatform } from '../support/platform';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('../support/async-storage-mock'));
// Only the native modules are replaced, so the library's own code converts the widget to its drawing tree.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.TurnoutWidgets = { updateTimeline: jest.fn() };
  reactNative.NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, width: 150, height: 170 }],
  };
  return reactNative;
});

type WidgetTree = { props: { text?: string; fontSize?: number }; children: WidgetTree[] };

const { drawWidgetById } = NativeModules.AndroidWidget;

function createContent(code: string) {
  return {
    heading: 'Today',
    dateText: 'Wed 4 Mar',
    code,
    headline: '13:40',
    place: '',
    footer: 'Ends 23:00',
    accessibilityLabel: `Rotation ${code}`,
    url: `turnout://day/${code}`,
    light: { background: '#1A73C9', text: '#FFFFFF' },
    dark: { background: '#2A6DB3', text: '#FFFFFF' },
  };
}

const TIMELINE = [
  { startAt: 1000, today: createContent('101'), tomorrow: createContent('102') },
  { startAt: 2000, today: createContent('102'), tomorrow: createContent('103') },
];

function listTexts({ props, children }: WidgetTree): string[] {
  return props.text === undefined ? children.flatMap(listTexts) : [props.text];
}

function listFontSizes({ props, children }: WidgetTree): number[] {
  return props.fontSize === undefined ? children.flatMap(listFontSizes) : [props.fontSize];
}

async function runWidgetTask(widgetName: string, height = 170) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgets();
  await registerHeadlessTask.mock.lastCall?.[1]()({
    widgetName,
    widgetId: 1,
    width: 150,
    height,
    widgetAction: 'WIDGET_UPDATE',
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  storedValues.clear();
  jest.spyOn(Date, 'now').mockReturnValue(1500);
});

describePlatform('android', () => {
  test("an update draws each widget's day and hides empty lines", async () => {
    await androidWidgetUpdater.updateTimeline(TIMELINE);

    const drawings = drawWidgetById.mock.calls.map(([{ light }, name]: [{ light: WidgetTree }, string]) => [
      name,
      listTexts(light),
    ]);
    expect(drawings).toEqual([
      ['TodayWidget', ['Today', '101', 'Wed 4 Mar', '13:40', 'Ends 23:00']],
      ['TomorrowWidget', ['Today', '102', 'Wed 4 Mar', '13:40', 'Ends 23:00']],
    ]);
  });

  test('the whole tile opens its day, in both themes', async () => {
    await androidWidgetUpdater.updateTimeline(TIMELINE);

    const tile = {
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'turnout://day/101' },
      accessibilityLabel: 'Rotation 101',
    };
    expect(drawWidgetById.mock.calls[0][0]).toMatchObject({
      light: { props: { ...tile, backgroundColor: '#1A73C9' } },
      dark: { props: { ...tile, backgroundColor: '#2A6DB3' } },
    });
  });

  test('a system update after midnight draws the next stored entry', async () => {
    await androidWidgetUpdater.updateTimeline(TIMELINE);
    jest.spyOn(Date, 'now').mockReturnValue(2000);

    await runWidgetTask('TomorrowWidget');

    expect(listTexts(drawWidgetById.mock.lastCall[0].light)).toContain('103');
  });

  test('the text shrinks to fit a tile of the minimum height', async () => {
    await androidWidgetUpdater.updateTimeline(TIMELINE);

    await runWidgetTask('TodayWidget', 110);

    expect(listFontSizes(drawWidgetById.mock.lastCall[0].light)).toEqual([8, 10, 8, 21, 8]);
  });

  test('a widget keeps its initial layout until a timeline is stored', async () => {
    await runWidgetTask('TodayWidget');

    expect(drawWidgetById).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  test('an update passes the whole timeline to the native module', async () => {
    await iosWidgetUpdater.updateTimeline(TIMELINE);

    expect(NativeModules.TurnoutWidgets.updateTimeline).toHaveBeenCalledWith(JSON.stringify(TIMELINE));
  });
});
