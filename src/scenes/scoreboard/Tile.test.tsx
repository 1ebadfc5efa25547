import {render, screen} from '@testing-library/react-native';

import {alignLaneToTenSeconds} from 'domain/alignment';
import {playLane} from 'domain/commands';

import {buildLane} from '../../../test/builders';
import {Tile} from './Tile';

test('Play shows GO', () => {
  const lane = buildLane();
  render(<Tile lane={lane} scale={1} hasRoomForNote />);

  screen.rerender(
    <Tile lane={playLane(lane, Date.now())} scale={1} hasRoomForNote />,
  );

  expect(screen.getByText('GO')).toBeOnTheScreen();
});

test('Sync to :10 back into the first second of a rep does not repeat GO', () => {
  jest.setSystemTime(9000);
  const lane = playLane(buildLane(), 7000);
  render(<Tile lane={lane} scale={1} hasRoomForNote />);

  screen.rerender(
    <Tile lane={alignLaneToTenSeconds(lane, 9000)} scale={1} hasRoomForNote />,
  );

  expect(screen.getByRole('timer')).toHaveTextContent(/^Sprint0:00/);
});
