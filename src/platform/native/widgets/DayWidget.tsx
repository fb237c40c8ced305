import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { WidgetContent } from '../../widget-updater';

type DayWidgetProps = {
  content: WidgetContent;
  colorScheme: 'light' | 'dark';
  /** In dp. */
  width: number;
  height: number;
};

const PADDING = 14;
const MAX_HEADLINE_FONT_SIZE = 32;
// The padding and all six lines at their full size, in dp. A launcher may give a tile as little as 110.
const FULL_CONTENT_HEIGHT = 162;
// The average width of a bold Roboto character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

function getHeadlineFontSize(headline: string, width: number): number {
  const fittingSize = (width - 2 * PADDING) / (headline.length * CHARACTER_WIDTH_RATIO);
  return fittingSize > 0 ? Math.min(MAX_HEADLINE_FONT_SIZE, Math.floor(fittingSize)) : MAX_HEADLINE_FONT_SIZE;
}

/** The library calls this as a plain function and draws the result to a bitmap, so it can use no hook. */
export function DayWidget({ content, colorScheme, width, height }: DayWidgetProps): ReactElement {
  const colors = content[colorScheme];
  const scale = height > 0 ? Math.min(1, height / FULL_CONTENT_HEIGHT) : 1;

  // The tile cannot grow or scroll, so its text ignores the system font scale.
  function renderText(text: string, style: TextWidgetStyle & { fontSize: number }, maxLines = 1): ReactElement | null {
    if (text === '') return null;
    const textStyle = { ...style, fontSize: Math.floor(style.fontSize * scale), color: colors.text as HexColor };
    return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={textStyle} />;
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: Math.floor(PADDING * scale),
        borderRadius: 22,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <FlexWidget style={{ width: 'match_parent' }}>
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget style={{ flex: 1 }}>
            {renderText(content.heading, { fontSize: 13, fontWeight: 'bold' })}
          </FlexWidget>
          {renderText(content.code, { fontSize: 15, fontWeight: 'bold' })}
        </FlexWidget>
        {renderText(content.dateText, { fontSize: 12 })}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        {renderText(content.headline, { fontSize: getHeadlineFontSize(content.headline, width), fontWeight: 'bold' })}
        {renderText(content.place, { fontSize: 14, fontWeight: 'bold' })}
        {renderText(content.footer, { fontSize: 13 }, 2)}
      </FlexWidget>
    </FlexWidget>
  );
}
