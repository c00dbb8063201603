// A browser needs no root for gestures, so it is spared the library.
export { Fragment as GestureRoot } from 'react';
