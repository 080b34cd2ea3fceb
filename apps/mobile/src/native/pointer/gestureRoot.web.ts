// A browser's swipes need no root, and the library would bring all of Reanimated into the script.
export { Fragment as GestureRoot } from 'react';
