// Copies the WebAssembly build of Skia to where public/index.html loads it.
import { cpSync } from 'node:fs';
import path from 'node:path';

const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));

cpSync(sourceDirectory, path.join(__dirname, '../public/canvaskit'), { recursive: true });
