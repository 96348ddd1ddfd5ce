import { useCallback, useState } from 'react';
import {
  DOT_SIZE,
  LABEL_HEIGHT,
  LABEL_PADDING,
  WIDEST_LABEL,
  type Size,
} from '../../../src/components/map/place-labels';
import type { TeamMapProps } from '../../../src/types/device';
import { plot } from './plot';

const LABEL = {
  height: LABEL_HEIGHT,
  maxWidth: WIDEST_LABEL,
  paddingInline: LABEL_PADDING,
};
const BARE_DOT = { width: DOT_SIZE, height: DOT_SIZE, background: 'none' };

/** Sites and pins to scale on a plain grid, where a phone draws Google's map. */
export function TeamMap({ sites, pins, dark, onPinPress }: TeamMapProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const measure = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setSize({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  const drawn = plot(sites, pins, size);
  // What is drawn last lies on top.
  const stacked = [...drawn.pins].reverse();

  return (
    <div ref={measure} className={`map ${dark ? 'dark' : 'light'}`}>
      <svg aria-hidden {...size}>
        {drawn.sites.map(({ site, x, y, radius }) => (
          <g key={site.id} className="site">
            <circle cx={x} cy={y} r={radius} />
            <text x={x} y={y + radius + 15}>
              {site.name}
            </text>
          </g>
        ))}
        {stacked.map(({ pin, x, y, label }) => (
          <g key={pin.id} className="pin">
            {label && (
              <line x1={x} y1={y} x2={x} y2={label.y} stroke={pin.color} />
            )}
            <circle cx={x} cy={y} r={5} fill={pin.color} />
          </g>
        ))}
      </svg>
      {stacked.map(({ pin, x, y, label }) => (
        <button
          key={pin.id}
          data-testid="map-pin"
          aria-label={pin.label}
          style={
            label
              ? { ...LABEL, left: label.x, top: label.y, background: pin.color }
              : { ...BARE_DOT, left: x, top: y }
          }
          onClick={() => onPinPress(pin.id)}
        >
          {label && pin.label}
        </button>
      ))}
    </div>
  );
}
