import type { WidgetCard } from '../../src/types';
import { resolveWidgetCard } from '../../src/utils';
import { Card } from './controls';
import type { PhonePanelProps } from './usePanel';

export function WidgetsCard({ app: { controls } }: PhonePanelProps) {
  const file = controls.widgets.getFile();

  function openWidget(card: WidgetCard) {
    controls.links.deliverUrl(card.url);
    controls.lifecycle.setState('active');
  }

  function renderWidget(key: string, storedCard: WidgetCard) {
    const card = resolveWidgetCard(
      storedCard,
      file!.staleLabel,
      controls.clock.getWallTimeMs(),
    );
    return (
      <button
        key={key}
        className="widget"
        data-tone={card.tone}
        onClick={() => openWidget(card)}
      >
        <small>{card.title}</small>
        <strong>{card.headline}</strong>
        <span className="widget-figures">
          {card.figures.map(({ value, label, tone }) => (
            <span key={label} data-tone={tone}>
              <strong>{value}</strong>
              <small>{label}</small>
            </span>
          ))}
        </span>
        {card.details.map((detail, index) => (
          <span key={index}>{detail}</span>
        ))}
        <small>{card.footer}</small>
      </button>
    );
  }

  return (
    <Card title="Widgets">
      {file ? (
        <div className="widgets">
          {renderWidget('fleet', file.fleet)}
          {renderWidget('place', file.defaultPlace)}
        </div>
      ) : (
        <p className="hint">The app has not written the widget file.</p>
      )}
      {file && file.places.length > 0 && (
        <details>
          <summary>Every place</summary>
          <div className="widgets">
            {file.places.map(({ key, card }) => renderWidget(key, card))}
          </div>
        </details>
      )}
    </Card>
  );
}
