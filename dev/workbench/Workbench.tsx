import {type ReactElement, useState} from 'react';

import {
  createStoredEntries,
  type StoredData,
} from '../../test/fakes/storedEntries';
import type {Peripherals} from '../app';
import {createSampleData} from '../sampleData';
import {DeviceFrame} from './DeviceFrame';
import {DisplayFrame} from './DisplayFrame';
import {WatchStandIn} from './WatchStandIn';

const DEVICES = {
  Phone: {width: 390, height: 800},
  Tablet: {width: 820, height: 1180},
};
type DeviceName = keyof typeof DEVICES;

export function Workbench(): ReactElement {
  const [deviceName, setDeviceName] = useState<DeviceName>('Phone');
  const [isRotated, setIsRotated] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const [peripherals, setPeripherals] = useState<Peripherals | undefined>();
  const {width, height} = DEVICES[deviceName];

  function relaunchWithData(data: StoredData): void {
    localStorage.clear();
    createStoredEntries(data).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    );
    setPeripherals(undefined);
    setLaunchCount(launchCount + 1);
  }

  return (
    <main className="workbench">
      <DeviceFrame
        key={launchCount}
        width={isRotated ? height : width}
        height={isRotated ? width : height}
        onLaunch={setPeripherals}
      />
      <aside>
        <section>
          <h2>Preview</h2>
          <div className="buttons">
            {(Object.keys(DEVICES) as DeviceName[]).map(name => (
              <button
                key={name}
                aria-pressed={name === deviceName}
                onClick={() => setDeviceName(name)}>
                {name}
              </button>
            ))}
            <button onClick={() => setIsRotated(!isRotated)}>Rotate</button>
          </div>
          <div className="buttons">
            <button
              onClick={() => relaunchWithData(createSampleData(Date.now()))}>
              Load sample lanes
            </button>
            <button onClick={() => relaunchWithData({})}>Clear data</button>
          </div>
        </section>
        {peripherals && <DisplayFrame peripherals={peripherals} />}
        {peripherals && <WatchStandIn peripherals={peripherals} />}
      </aside>
    </main>
  );
}
