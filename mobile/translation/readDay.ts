// How a day is typed goes with the language. The kit reads it from here.
export { readDay } from '@psf/core';
