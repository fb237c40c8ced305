import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WidgetContent } from '../../../src/platform/widget-updater';
import { fitFontSize } from '../../../src/shared/theme/fit-font-size';
import type { Preview } from '../preview';
import { useClockTime } from '../use-clock-time';
import { Section } from './fields';

// Pixels. As on a phone, a long headline shrinks to stay on one line.
const CONTENT_WIDTH = 130;
const HEADLINE_FONT_SIZE = 32;

function Widget({ content, onOpen }: { content: WidgetContent; onOpen(url: string): void }): ReactElement {
  const { light, dark } = content;
  return (
    <button
      className="widget"
      aria-label={content.accessibilityLabel}
      style={{
        background: `light-dark(${light.background}, ${dark.background})`,
        color: `light-dark(${light.text}, ${dark.text})`,
      }}
      onClick={() => onOpen(content.url)}
    >
      <span className="widget-header">
        <span>{content.heading}</span>
        <span>{content.code}</span>
      </span>
      <span className="widget-date">{content.dateText}</span>
      <span
        className="widget-headline"
        style={{ fontSize: fitFontSize(content.headline, CONTENT_WIDTH, HEADLINE_FONT_SIZE) }}
      >
        {content.headline}
      </span>
      <strong>{content.place}</strong>
      <span>{content.footer}</span>
    </button>
  );
}

export function Widgets({ preview }: { preview: Preview }): ReactElement {
  // Both subscriptions change which entry is current.
  useStore(preview.phoneStore);
  useClockTime(preview);
  const entry = preview.widgetUpdater.getCurrentEntry();

  return (
    <Section title="Widgets">
      {entry ? (
        <div className="widgets">
          <Widget content={entry.today} onOpen={preview.links.receiveUrl} />
          <Widget content={entry.tomorrow} onOpen={preview.links.receiveUrl} />
        </div>
      ) : (
        <div className="panel-row secondary">No content yet</div>
      )}
    </Section>
  );
}
