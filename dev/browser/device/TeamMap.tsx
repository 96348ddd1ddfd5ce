import { useCallback, useState } from 'react';
import type { TeamMapProps } from '../../../src/types/device';
import { LABEL_HEIGHT_PX, plot, type Size } from './plot';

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
        {drawn.pins.map(({ pin, x, y, label }) => (
          <g key={pin.id} className="pin">
            <line x1={x} y1={y} x2={x} y2={label.y} stroke={pin.color} />
            <circle cx={x} cy={y} r={5} fill={pin.color} />
          </g>
        ))}
      </svg>
      {drawn.pins.map(({ pin, label }) => (
        <button
          key={pin.id}
          data-testid="map-pin"
          style={{
            left: label.x,
            top: label.y,
            height: LABEL_HEIGHT_PX,
            zIndex: Number(pin.onTop),
            background: pin.color,
          }}
          onClick={() => onPinPress(pin.id)}
        >
          {pin.label}
        </button>
      ))}
    </div>
  );
}
