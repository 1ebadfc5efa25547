import {type ReactElement, useCallback, useState} from 'react';

import type {Peripherals} from '../app';

export function DisplayFrame({
  peripherals,
}: {
  peripherals: Peripherals;
}): ReactElement {
  const {display, mountDisplay} = peripherals;
  const [isConnected, setIsConnected] = useState(false);
  const attachScreen = useCallback(
    (element: HTMLDivElement | null) => {
      if (element) {
        mountDisplay(element);
      }
    },
    [mountDisplay],
  );

  function toggleConnection(): void {
    if (isConnected) {
      display.disconnect();
    } else {
      display.connect();
    }
    setIsConnected(!isConnected);
  }

  return (
    <section aria-label="External display">
      <header>
        <h2>External display</h2>
        <button onClick={toggleConnection}>
          {isConnected ? 'Disconnect' : 'Connect'}
        </button>
      </header>
      <div className="display">
        <p>
          {isConnected
            ? 'Connected. Tap Scoreboard in the app.'
            : 'Not connected'}
        </p>
        <div ref={attachScreen} />
      </div>
    </section>
  );
}
