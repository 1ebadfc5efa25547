import type {ReactElement} from 'react';

import {Overlay} from 'components/Overlay';

import {SheetPanel, type SheetProps} from './SheetPanel';

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
