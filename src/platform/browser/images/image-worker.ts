import { expose } from 'comlink';

import { drawJpegs, type RenderFile } from './draw-jpegs';

expose(drawJpegs satisfies RenderFile);
