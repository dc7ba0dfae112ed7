// Finds the lines of print in a picture. It is a worker, so that the search never holds up the screen.
import { findLines } from './vendor/digits/core/findLines.js';

self.onmessage = ({ data: picture }) => self.postMessage(findLines(picture));
