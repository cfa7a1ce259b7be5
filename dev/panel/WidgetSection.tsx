import { useStore } from 'zustand';

import type { WidgetContent } from '../../src/domain/widget/widgetTimeline';
import { Section, type SectionProps } from './controls';

function Widget({ content, size }: { content: WidgetContent; size: 'small' | 'medium' }) {
  if (content.kind !== 'summary') {
    return <div className={`widget widget-${size} widget-message`}>{content.message}</div>;
  }
  const { title, totalText, difference, charges } = content;
  const [nextCharge] = charges;
  // As on a phone, the total shrinks to fit. A bold digit is about two thirds of the font size wide.
  const totalStyle = { fontSize: `min(28px, ${150 / totalText.length}cqi)` };

  return (
    <div className={`widget widget-${size}`} role="img" aria-label={content.accessibilityLabel}>
      <div className="widget-summary">
        <small className="widget-title">{title}</small>
        <b className="widget-total" style={totalStyle}>
          {totalText}
        </b>
        {difference && (
          <b className="widget-difference" data-direction={difference.direction}>
            {difference.text}
          </b>
        )}
        <small className="widget-footer">
          {size === 'small' ? content.nextChargeLabel : content.footerText}
        </small>
        {size === 'small' && nextCharge && (
          <div className="widget-next-charge">
            <b>{nextCharge.name}</b>
            <b>{nextCharge.amountText}</b>
          </div>
        )}
      </div>
      {size === 'medium' && (
        <div className="widget-charges">
          {charges.map((charge, index) => (
            <div key={index} className="widget-charge" style={{ borderColor: charge.color }}>
              <b>{charge.name}</b>
              <small>{charge.dateText}</small>
              <b>{charge.amountText}</b>
            </div>
          ))}
        </div>
      )}
    </div>
  );
}

export function WidgetSection({ fakes }: SectionProps) {
  const { widgetTimeline, systemColorScheme, iconName } = useStore(fakes.device);
  const content = fakes.widget.getContent();
  const schemeSetting = widgetTimeline?.colorScheme ?? 'system';
  const colorScheme = schemeSetting === 'system' ? systemColorScheme : schemeSetting;
  const style = { colorScheme, '--accent': widgetTimeline?.accentColors[colorScheme] };

  return (
    <Section title="Home screen">
      <label>
        App icon <output>{iconName}</output>
      </label>
      {content ? (
        <div className="widgets" style={style}>
          <Widget content={content} size="small" />
          <Widget content={content} size="medium" />
        </div>
      ) : (
        <p>The app has not written the widget yet.</p>
      )}
    </Section>
  );
}
