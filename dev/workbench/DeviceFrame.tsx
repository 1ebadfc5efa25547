import {type ReactElement, useCallback, useState} from 'react';

import type {Peripherals} from '../app';

const MARGIN = 64;

interface Props {
  width: number;
  height: number;
  onLaunch(peripherals: Peripherals | undefined): void;
}

/** The app in an iframe, which gives it a window of the device's size, scaled to fit. */
export function DeviceFrame({width, height, onLaunch}: Props): ReactElement {
  const [stage, setStage] = useState({width, height});
  const observeStage = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(([entry]) =>
      setStage(entry.contentRect),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  const scale = Math.min(
    1,
    stage.width / (width + MARGIN),
    stage.height / (height + MARGIN),
  );
  return (
    <div className="stage" ref={observeStage}>
      <div className="device" style={{scale}}>
        <iframe
          title="Deckhand"
          src="./app.html"
          width={width}
          height={height}
          onLoad={event =>
            onLaunch(event.currentTarget.contentWindow?.peripherals)
          }
        />
      </div>
    </div>
  );
}
